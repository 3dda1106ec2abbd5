import { filesOf, withDrafts } from "@/features/records/lib/library-index";
import type { Draft, PhotoRecord } from "@/features/records/lib/model";
import { stampedPath, thumbPath } from "@/features/records/lib/paths";
import { DEFAULT_PREFS, defaultEdits } from "@/features/records/lib/prefs";
import type { Archive } from "@/features/records/stores/archive";
import { commit, timestamp, withLibrary } from "@/features/records/usecases/commit";
import { momentAt } from "@/lib/time";

import { assetUri, fetchBlob } from "../fetch-asset";
import { PHOTOS } from "../photos";
import type { Disk } from "../stand-ins/disk";
import { shotAt } from "./shot";

const SIZE = { width: 684, height: 513 };
const SUBJECTS = ["Culvert", "Boundary stone", "Footbridge", "Pylon", "Fence line", "Weir", "Gate"];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Adds located records for timing. To be quick, all their files are one small, unstamped photo. */
export async function seedLibrary(archive: Archive, disk: Disk, count: number): Promise<void> {
  const photo = await fetchBlob(await archive.device.thumbnails.make(assetUri(PHOTOS.ridge), SIZE));
  const now = momentAt(Date.now());

  await withLibrary(archive, async (index) => {
    const drafts = Array.from({ length: count }, (_, offset): Draft => {
      const n = index.records.length + offset + 1;
      // A sunflower spiral spreads any number evenly: 10,000 cover most of Spain.
      const [reach, angle] = [0.03 * Math.sqrt(n), n * GOLDEN_ANGLE];
      const position = {
        lat: 40.2 + reach * Math.sin(angle),
        lon: -4.2 + 1.3 * reach * Math.cos(angle),
      };
      const createdAt = new Date(Date.parse(now.createdAt) - n * 600_000).toISOString();
      return {
        id: crypto.randomUUID(),
        shot: shotAt(
          { ...now, createdAt },
          { ...position, altitudeM: 600 + (n % 300), accuracyM: 3 + (n % 9) },
        ),
        edits: { ...defaultEdits(DEFAULT_PREFS), title: `${SUBJECTS[n % SUBJECTS.length]} ${n}` },
        ...SIZE,
        renderError: null,
      };
    });

    const ids = new Set(drafts.map(({ id }) => id));
    const next = withDrafts(index, drafts, timestamp(archive));
    const records = next.records.map((record) =>
      ids.has(record.id) ? asRendered(record) : record,
    );
    const paths = records.filter(({ id }) => ids.has(id)).flatMap(filesOf);
    await disk.change(paths.map((path) => [path, photo]));
    await commit(archive, { ...next, records });
  });
}

function asRendered(record: PhotoRecord): PhotoRecord {
  const { id } = record;
  return {
    ...record,
    renderState: "rendered",
    stampedPath: stampedPath(id, id),
    thumbPath: thumbPath(id),
  };
}
