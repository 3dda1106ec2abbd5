import { FixstampError } from "@/lib/errors";

import { tidyText } from "../lib/edits";
import { AWAITING_RENDER, findRecord, storeSettings, withChange } from "../lib/library-index";
import type { Edits } from "../lib/model";
import { requireSpace } from "../storage/space";
import type { Archive } from "../stores/archive";
import { commit, commitChange, timestamp, withLibrary } from "./commit";

export function editRecord(archive: Archive, id: string, edits: Edits): Promise<void> {
  const { files, system } = archive.device;
  return withLibrary(archive, async (index) => {
    const record = findRecord(index, id);
    if (!record) throw new FixstampError("photo-gone");

    const text = tidyText(edits);
    const stored = storeSettings(index.stampSettings, edits.settings, system.newId());
    const settingsChanged = stored.stampSettingsId !== record.stampSettingsId;
    const stampedTitleChanged = edits.settings.fields.title && text.title !== record.title;
    const needsRender = !record.stampLocked && (settingsChanged || stampedTitleChanged);
    if (needsRender) await requireSpace(files);

    const exportedToLibrary = record.exportedToLibrary && !needsRender;
    const next = withChange(index, id, {
      ...text,
      ...(needsRender && AWAITING_RENDER),
      stampSettingsId: stored.stampSettingsId,
      exportedToLibrary,
      exportWanted: edits.saveToPhotos && !exportedToLibrary,
      updatedAt: timestamp(archive),
    });
    await commit(archive, { ...next, stampSettings: stored.stampSettings });
  });
}

export function retryRender(archive: Archive, id: string): Promise<void> {
  return commitChange(archive, id, { ...AWAITING_RENDER, updatedAt: timestamp(archive) });
}
