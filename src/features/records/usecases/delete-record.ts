import { filesOf, findRecord } from "../lib/library-index";
import { tidyAway } from "../storage/tidy-away";
import type { Archive } from "../stores/archive";
import { commit, withLibrary } from "./commit";

export function deleteRecord(archive: Archive, id: string): Promise<void> {
  const { files, cache } = archive.device;
  return withLibrary(archive, async (index) => {
    const record = findRecord(index, id);
    if (!record) return;
    const without = { ...index, records: index.records.filter((each) => each !== record) };

    // Shared copies go first: on a full disk, that may be the room that the index needs.
    await cache.clearScratch().catch(() => undefined);
    // Listing the files lets the next start finish the job, and not recover the original.
    await commit(archive, { ...without, deleting: [...index.deleting, ...filesOf(record)] });
    const stuck = await tidyAway(files, filesOf(record));
    // This also pushes the record out of the backup. If it fails, the photo is deleted all the same.
    await commit(archive, { ...without, deleting: [...index.deleting, ...stuck] }).catch(
      () => undefined,
    );
  });
}
