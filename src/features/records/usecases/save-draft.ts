import { FixstampError } from "@/lib/errors";

import { withDrafts } from "../lib/library-index";
import type { Edits } from "../lib/model";
import { requireSpace } from "../storage/space";
import type { Archive } from "../stores/archive";
import { commit, timestamp, withLibrary } from "./commit";
import { findDraft, forgetDraft } from "./drafts";
import { loadLibrary } from "./load-library";

/** Commits the draft as a pending record. If that fails, the draft stays as it was. */
export async function saveDraft(archive: Archive, id: string, edits: Edits): Promise<void> {
  // The editor has no control that reloads the library, so Save retries a failed load.
  if (archive.store.getState().status === "library-unreadable") await loadLibrary(archive);

  await withLibrary(archive, async (index) => {
    const draft = findDraft(archive, id);
    if (!draft) throw new FixstampError("photo-gone");
    await requireSpace(archive.device.files);
    await commit(archive, withDrafts(index, [{ ...draft, edits }], timestamp(archive)));
    await forgetDraft(archive, id);
  });
}
