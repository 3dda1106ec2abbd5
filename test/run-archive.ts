import { createArchive } from "@/features/records/stores/archive";
import { saveDraft } from "@/features/records/usecases/save-draft";
import { startArchive } from "@/features/records/usecases/start-archive";
import { takePhoto } from "@/features/records/usecases/take-photo";
import { createToasts } from "@/lib/toasts";

import { createMemoryPhone } from "./memory-device";
import { makeStamp, stamper } from "./stamps";

/** Nothing in memory waits on a timer, so one turn of the event loop finishes all pending work. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Starts the app's storage, without its screens, on a disk that is new or left by an earlier run. */
export async function launch(disk?) {
  const phone = createMemoryPhone(disk);
  const archive = createArchive(phone.device, stamper, createToasts());
  const toasts = [];
  archive.toasts.store.subscribe(({ current }) => toasts.push(current.message));
  await startArchive(archive);
  await settle();

  const run = {
    phone,
    archive,
    toasts,
    disk: phone.disk,
    state: archive.store.getState,
    record: (id) => run.state().records.find((record) => record.id === id),
    take: (shot = makeStamp().shot) => takePhoto(archive, phone.camera, shot),
    async render() {
      archive.store.setState({ renderAllowed: true });
      await settle();
      archive.store.setState({ renderAllowed: false });
    },
    /** Takes, saves and renders a photo. Returns its id and the edits that it was saved with. */
    async add(change = {}, shot?) {
      const draft = await run.take(shot);
      const edits = { ...draft.edits, ...change };
      await saveDraft(archive, draft.id, edits);
      await run.render();
      return { id: draft.id, edits };
    },
  };
  return run;
}
