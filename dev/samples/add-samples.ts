import type { Device } from "@/device/device";
import { findRecord } from "@/features/records/lib/library-index";
import { createArchive } from "@/features/records/stores/archive";
import { loadLibrary } from "@/features/records/usecases/load-library";
import { renderRecord } from "@/features/records/usecases/render-record";
import { saveDraft } from "@/features/records/usecases/save-draft";
import { takePhoto } from "@/features/records/usecases/take-photo";
import { createStamper } from "@/features/stamp/stamper";
import { momentAt } from "@/lib/time";
import { createToasts } from "@/lib/toasts";

import { assetUri } from "../fetch-asset";
import { SAMPLES } from "./samples";
import { shotAt } from "./shot";

const ADDED_KEY = "fixstamp-samples-added";

/** Takes, saves and renders each sample as the app would. It must end before the app starts. */
export async function addSamplesOnce(device: Device): Promise<void> {
  if (localStorage.getItem(ADDED_KEY)) return;
  localStorage.setItem(ADDED_KEY, "yes");

  const archive = createArchive(device, createStamper(device.graphics), createToasts());
  await loadLibrary(archive);
  archive.store.setState({ renderAllowed: true });

  for (const { photo, title, notes, minutesAgo, fix, fixAgeMs, settings } of SAMPLES) {
    const shot = shotAt(momentAt(Date.now() - minutesAgo * 60_000), fix, fixAgeMs);
    const { id, edits } = await takePhoto(
      archive,
      { takePhoto: async () => assetUri(photo) },
      shot,
    );
    await saveDraft(archive, id, {
      ...edits,
      title,
      notes,
      settings: { ...edits.settings, ...settings },
    });
    const record = findRecord(archive.store.getState(), id);
    if (record) await renderRecord(archive, record);
  }
}
