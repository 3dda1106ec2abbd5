import { createMemoryDisk } from "../../../../test/memory-disk";
import { launch, settle } from "../../../../test/run-archive";
import { loadLibrary } from "../usecases/load-library";
import { changePrefs } from "../usecases/prefs";
import { saveDraft } from "../usecases/save-draft";

async function diskWith(...titles) {
  const run = await launch();
  for (const title of titles) await run.add({ title });
  return run.disk.clone();
}

const titlesIn = (run) =>
  run
    .state()
    .records.map(({ title }) => title)
    .sort();
const setAside = (disk) =>
  disk
    .paths()
    .filter((path) => path.startsWith("damaged/"))
    .map((path) => `${disk.documents.get(path)}`);

test.each(["", '{"version":1,"records":[{"id":', '{"version":1,"records":7}', "null"])(
  "the index %j is set aside, and the last good copy is used",
  async (damage) => {
    const disk = await diskWith("One", "Two");
    disk.documents.set("library.json", Buffer.from(damage));
    const run = await launch(disk);
    expect(titlesIn(run)).toEqual(["One", "Two"]);
    expect(run.state().repairNotice).toMatch(/damaged.*last good copy/);
    expect(setAside(disk)).toEqual([damage]);
  },
);

test("with no good index, each photo comes back with its stamped file and no claims", async () => {
  const disk = await diskWith("One", "Two");
  const photos = disk.paths().filter((path) => path.endsWith(".jpg"));
  for (const copy of ["library.json", "library.json.bak"])
    disk.documents.set(copy, Buffer.from("?"));
  const run = await launch(disk);
  await run.render();
  const recovered = { recovered: true, locationStatus: "none", lat: null, width: 320 };
  expect(run.state().records).toMatchObject([recovered, recovered]);
  expect(disk.paths()).toEqual(expect.arrayContaining(photos));
});

test("under a newer format nothing is written", async () => {
  const disk = await diskWith("One");
  disk.documents.set("library.json", Buffer.from('{"version":2,"albums":[]}'));
  const before = new Map(disk.documents);
  const run = await launch(disk);
  await run.render();
  await expect(run.take()).rejects.toThrow("A newer Fixstamp");
  await expect(changePrefs(run.archive, { timeMode: "utc" })).rejects.toThrow("A newer Fixstamp");
  expect(disk.documents).toEqual(before);
});

test("a disk that cannot be read is not taken for an empty library", async () => {
  const disk = await diskWith("One");
  const before = new Map(disk.documents);
  disk.intercept = (name) => name === "readText" && Promise.reject(new Error("I/O error"));
  const run = await launch(disk);
  expect(run.state().status).toBe("library-unreadable");
  expect(disk.documents).toEqual(before);

  disk.intercept = () => undefined;
  await loadLibrary(run.archive);
  expect(titlesIn(run)).toEqual(["One"]);
});

test("a folder listing that comes back empty costs no record", async () => {
  const disk = await diskWith("One");
  disk.files.list = async () => [];
  expect((await launch(disk)).state().records).toMatchObject([
    { title: "One", renderState: "rendered" },
  ]);
});

test("a render that is interrupted twice is not tried a third time", async () => {
  const first = await launch();
  const { id, edits } = await first.take();
  await saveDraft(first.archive, id, edits);

  let disk = first.disk;
  for (let crash = 0; crash < 2; crash++) {
    disk = disk.clone();
    disk.intercept = (name) => name === "readBytes" && new Promise(() => undefined);
    await (await launch(disk)).render();
  }
  const run = await launch(disk.clone());
  await run.render();
  expect(run.record(id)).toMatchObject({
    renderState: "failed",
    renderError: "render-interrupted",
  });
});

test("a photo taken while the library is still loading is kept", async () => {
  const disk = await diskWith("One");
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  disk.intercept = (name, path) => name === "readText" && path === "library.json" && reading;
  const run = await launch(disk);
  const { id } = await run.take();
  expect(run.state().status).toBe("loading");

  finishReading();
  await settle();
  expect(run.state()).toMatchObject({ records: [{ title: "One" }], drafts: [{ id }] });
});

test("saves that overlap are all stored", async () => {
  const disk = createMemoryDisk();
  const run = await launch(disk);
  const drafts = [await run.take(), await run.take(), await run.take()];
  await Promise.all(
    drafts.map(({ id, edits }, n) => saveDraft(run.archive, id, { ...edits, title: `${n}` })),
  );
  expect(titlesIn(await launch(disk.clone()))).toEqual(["0", "1", "2"]);
});
