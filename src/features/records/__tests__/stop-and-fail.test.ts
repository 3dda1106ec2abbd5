import sharp from "sharp";

import { SMALL_PHOTO } from "../../../../test/memory-device";
import { createMemoryDisk } from "../../../../test/memory-disk";
import { launch } from "../../../../test/run-archive";
import { makeStamp, readExif } from "../../../../test/stamps";
import { deleteRecord } from "../usecases/delete-record";
import { discardDraft, reviseDraft } from "../usecases/drafts";
import { editRecord, retryRender } from "../usecases/edit-record";
import { saveDraft } from "../usecases/save-draft";
import { shareStamped } from "../usecases/send-photo";

/**
 * A day's use, by someone who tries once more after an error. `promised` follows what the app has
 * told them: for each photo, the titles that it may have, and whether it may or must be gone.
 */
async function spendADay(disk, promised) {
  const run = await launch(disk);
  const { archive } = run;
  const persist = (step) => step().catch(step);

  async function step(id, outcome, work) {
    promised.set(id, [...promised.get(id), outcome]);
    await persist(work);
    promised.set(id, [outcome]);
  }
  async function take() {
    const draft = await persist(() => run.take());
    promised.set(draft.id, ["draft"]);
    return draft;
  }
  async function render(id) {
    await run.render();
    if (run.record(id).renderState !== "failed") return;
    await retryRender(archive, id);
    await run.render();
  }
  async function add(title) {
    const { id, edits } = await take();
    await reviseDraft(archive, id, { ...edits, title });
    await step(id, title, () => saveDraft(archive, id, { ...edits, title, saveToPhotos: true }));
    await render(id);
    return { id, edits };
  }

  const kept = await add("Kept");
  await step(kept.id, "Edited", () =>
    editRecord(archive, kept.id, { ...kept.edits, title: "Edited" }),
  );
  await render(kept.id);

  const { id } = await add("Deleted");
  await persist(() => shareStamped(archive, id, () => true));
  await step(id, "gone", () => deleteRecord(archive, id));

  const discarded = await take();
  await step(discarded.id, "gone", () => discardDraft(archive, discarded.id));
}

async function expectSoundAfterRestart(disk, promised) {
  const run = await launch(disk);
  await run.render();
  const { status, records, drafts } = run.state();
  expect(status).toBe("ready");

  for (const [id, outcomes] of promised) {
    const found = [
      ...drafts.filter((draft) => draft.id === id).map(() => "draft"),
      ...records.filter((record) => record.id === id).map(({ title }) => title),
    ];
    expect(outcomes).toContain(found.join() || "gone");
  }

  const { shot } = makeStamp();
  for (const draft of drafts) expect(draft.shot).toEqual(shot);
  for (const record of records) {
    expect(record).toMatchObject({ ...shot, renderState: "rendered" });
    const stamped = disk.documents.get(record.stampedPath);
    expect(readExif(stamped).exif.ImageDescription.description).toBe(record.title);
    expect(await sharp(stamped).raw().toBuffer()).toHaveLength(record.width * record.height * 3);
  }

  const originals = [...records, ...drafts].map(({ id }) => `originals/${id}.jpg`);
  for (const path of originals) expect(disk.documents.get(path).equals(SMALL_PHOTO)).toBe(true);

  const derived = records.flatMap(({ stampedPath, thumbPath }) => [stampedPath, thumbPath]);
  const json = ["library.json", ...drafts.map(({ id }) => `drafts/${id}.json`)];
  const others = disk.paths().filter((path) => !json.includes(path.replace(/\.bak$/, "")));
  expect(others).toEqual([...originals, ...derived].sort());
  expect([...disk.cached.keys()]).toEqual([]);
}

// The test of the count below keeps these in step with the code.
const OPERATIONS = 135;
const WRITES = 21;
const upTo = (count) => Array.from({ length: count }, (_, index) => index);

describe("stopping the app", () => {
  const stops = { before: [], halfway: [] };

  // A stopped app does nothing more, so a copy of the disk at that instant is all that it leaves.
  beforeAll(async () => {
    const [disk, promised] = [createMemoryDisk(), new Map()];
    disk.intercept = (name, path, contents) => {
      stops.before.push([disk.clone(), new Map(promised)]);
      if (name !== "write") return;
      const torn = disk.clone();
      torn.tear(path, contents);
      stops.halfway.push([torn, new Map(promised)]);
    };
    await spendADay(disk, promised);
  });

  test("is tried at every file operation", () => {
    expect([stops.before.length, stops.halfway.length]).toEqual([OPERATIONS, WRITES]);
  });

  test.each(upTo(OPERATIONS))("before operation %i loses nothing", (at) =>
    expectSoundAfterRestart(...stops.before[at]),
  );

  test.each(upTo(WRITES))("halfway through write %i loses nothing", (at) =>
    expectSoundAfterRestart(...stops.halfway[at]),
  );
});

test.each(upTo(OPERATIONS))("a failure of operation %i loses nothing", async (failing) => {
  const [disk, promised] = [createMemoryDisk(), new Map()];
  let count = 0;
  disk.intercept = (name, path, contents) => {
    if (count++ !== failing) return;
    if (name === "write") disk.tear(path, contents);
    throw new Error(`${name} failed.`);
  };
  await spendADay(disk, promised);
  expect(count).toBeGreaterThan(failing);
  await expectSoundAfterRestart(disk.clone(), promised);
});
