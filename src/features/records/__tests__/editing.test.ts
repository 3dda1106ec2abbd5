import { SMALL_PHOTO } from "../../../../test/memory-device";
import { launch, settle } from "../../../../test/run-archive";
import { readExif } from "../../../../test/stamps";
import { stampOf } from "../lib/library-index";
import { deleteRecord } from "../usecases/delete-record";
import { editRecord } from "../usecases/edit-record";
import { changePrefs } from "../usecases/prefs";
import { shareStamped } from "../usecases/send-photo";

let run;
beforeEach(async () => void (run = await launch()));

const titleIn = (jpeg) => readExif(jpeg).exif.ImageDescription.description;
const photoFiles = () => run.disk.paths().filter((path) => path.endsWith(".jpg"));

function whileWritingTheStamp(interruption) {
  run.disk.intercept = async (name, path) => {
    if (name !== "write" || !path.startsWith("stamped/")) return;
    run.disk.intercept = () => undefined;
    await interruption();
  };
}

test("editing only the notes renders nothing", async () => {
  const { id, edits } = await run.add({ saveToPhotos: true });
  const { stampedPath } = run.record(id);
  await editRecord(run.archive, id, { ...edits, notes: "Hairline" });
  expect(run.record(id)).toMatchObject({
    notes: "Hairline",
    renderState: "rendered",
    stampedPath,
    exportedToLibrary: true,
  });
});

test("after an edit, Share waits for the new image", async () => {
  const { id, edits } = await run.add({ title: "Old", saveToPhotos: true });
  await editRecord(run.archive, id, { ...edits, title: "New", saveToPhotos: false });
  const sharing = shareStamped(run.archive, id, () => true);
  await settle();
  expect(run.phone.shared).toEqual([]);

  await Promise.all([run.render(), sharing]);
  expect(run.phone.shared.map(({ name, jpeg }) => [name, titleIn(jpeg)])).toEqual([
    ["New_2027-01-07_143208.jpg", "New"],
  ]);
  expect(run.record(id).exportedToLibrary).toBe(false);
  expect(photoFiles()).toHaveLength(3);
});

test("the old image is not shared when the new one failed", async () => {
  const { id, edits } = await run.add({ title: "Old" });
  await editRecord(run.archive, id, { ...edits, title: "New" });
  whileWritingTheStamp(() => Promise.reject(new Error("I/O error")));
  await run.render();
  await expect(shareStamped(run.archive, id, () => true)).rejects.toThrow("Couldn't write");
});

test("an edit made during a render wins", async () => {
  const { id, edits } = await run.add();
  await editRecord(run.archive, id, { ...edits, title: "First" });
  whileWritingTheStamp(() => editRecord(run.archive, id, { ...edits, title: "Second" }));
  await run.render();
  expect(titleIn(run.disk.documents.get(run.record(id).stampedPath))).toBe("Second");
  expect(photoFiles()).toHaveLength(3);
});

test("a delete during a render leaves no file and no trace in the index", async () => {
  whileWritingTheStamp(() => deleteRecord(run.archive, run.state().records[0].id));
  await run.add({ title: "Secret" });
  expect(photoFiles()).toEqual([]);
  expect([...run.disk.documents.values()].join()).not.toMatch(/Secret|40\.748/);
});

test("notes reach neither the shared file nor its name", async () => {
  const { id } = await run.add({ notes: "Tenant owes rent" });
  await shareStamped(run.archive, id, () => true);
  const [{ name, jpeg }] = run.phone.shared;
  expect([name, jpeg.includes("Tenant")]).toEqual(["Fixstamp_2027-01-07_143208.jpg", false]);
});

test("a changed default applies to new photos only", async () => {
  const before = await run.add();
  await changePrefs(run.archive, {
    stamp: { ...run.state().prefs.stamp, altitudeUnit: "ft" },
    timeMode: "utc",
  });
  const after = await run.add();
  const settingsOf = ({ id }) => stampOf(run.state().stampSettings, run.record(id)).settings;
  expect(settingsOf(before)).toMatchObject({ altitudeUnit: "m", fields: { localTime: true } });
  expect(settingsOf(after)).toMatchObject({
    altitudeUnit: "ft",
    fields: { localTime: false, utc: true },
  });
});

test("a pasted title is stored as if it had been typed cleanly", async () => {
  const { id } = await run.add({ title: "\u00a0 Cafe\u0301\r\n\tterrace " });
  expect(run.record(id).title).toBe("Café terrace");
});

test("a truncated photo is refused clearly, and its original is kept", async () => {
  run.phone.photo = SMALL_PHOTO.subarray(0, 3000);
  const { id } = await run.add();
  expect(run.record(id)).toMatchObject({
    renderState: "failed",
    stampedPath: null,
    lat: 40.748433,
  });
  expect(run.toasts).toEqual([expect.stringContaining("incomplete or damaged")]);
  expect(photoFiles()).toEqual([`originals/${id}.jpg`]);
});
