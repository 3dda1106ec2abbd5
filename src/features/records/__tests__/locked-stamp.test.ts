import { launch } from "../../../../test/run-archive";
import { readExif } from "../../../../test/stamps";
import { editRecord } from "../usecases/edit-record";
import { shareStamped } from "../usecases/send-photo";

/** Saves one photo, deletes the files that match `deletedPathPattern`, and restarts the app. */
async function recoverPhoto(deletedPathPattern) {
  const firstRun = await launch();
  const { id, edits } = await firstRun.add({ title: "Gate" });
  const disk = firstRun.disk.clone();
  deleteFiles(disk, deletedPathPattern);
  const run = await launch(disk);
  await run.render();
  return { run, id, edits };
}

function deleteFiles(disk, pathPattern) {
  for (const path of disk.paths()) {
    if (pathPattern.test(path)) disk.documents.delete(path);
  }
}

/** Sets the title of record `id`, and returns the file that Share then sends. */
async function renameAndShare({ run, id, edits }, title) {
  await editRecord(run.archive, id, { ...edits, title });
  await run.render();
  await shareStamped(run.archive, id, () => true);
  return run.phone.shared[0];
}

test("editing a recovered photo keeps the position in its stamped file", async () => {
  const { jpeg } = await renameAndShare(await recoverPhoto(/^library/), "Fence");
  expect(readExif(jpeg).gps.Latitude).toBeCloseTo(40.748433, 6);
});

test("the stamp is still locked after a restart", async () => {
  const recovered = await recoverPhoto(/^library/);
  const run = await launch(recovered.run.disk.clone());
  const { jpeg } = await renameAndShare({ ...recovered, run }, "Fence");
  expect(readExif(jpeg).gps.Latitude).toBeCloseTo(40.748433, 6);
});

test("the shared file name omits a title that the locked stamp does not show", async () => {
  const { name } = await renameAndShare(await recoverPhoto(/^library/), "Fence");
  expect(name).toBe("Fixstamp.jpg");
});

test("a photo recovered without a stamped file is rendered again after an edit", async () => {
  const { jpeg } = await renameAndShare(await recoverPhoto(/^(library|stamped)/), "Fence");
  expect(readExif(jpeg).exif.ImageDescription.description).toBe("Fence");
});

test("the lock is released when the stamped file is missing", async () => {
  const recovered = await recoverPhoto(/^library/);
  const disk = recovered.run.disk.clone();
  deleteFiles(disk, /^stamped/);
  const run = await launch(disk);
  await run.render();
  const { jpeg } = await renameAndShare({ ...recovered, run }, "Fence");
  expect(readExif(jpeg).exif.ImageDescription.description).toBe("Fence");
});
