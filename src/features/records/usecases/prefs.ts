import type { Device } from "@/device/device";
import { classify, FixstampError } from "@/lib/errors";

import { PREFS_PATH } from "../lib/paths";
import {
  DEFAULT_PREFS,
  fromStoredPrefs,
  type Prefs,
  type StoredPrefs,
  StoredPrefsSchema,
  toStoredPrefs,
} from "../lib/prefs";
import { type JsonFile, jsonFile } from "../storage/json-file";
import { failAsWriteError } from "../storage/space";
import type { Archive } from "../stores/archive";

function prefsFile(device: Device): JsonFile<StoredPrefs> {
  return jsonFile(device, PREFS_PATH, StoredPrefsSchema);
}

export async function loadPrefs({ device, store, toasts }: Archive): Promise<void> {
  try {
    const { value, damaged } = await prefsFile(device).open();
    store.setState({ prefs: value ? fromStoredPrefs(value) : DEFAULT_PREFS, prefsWritable: true });
    if (damaged) toasts.warn("Your saved settings were damaged. Check them in the Settings tab.");
  } catch (error) {
    toasts.report(classify(error, "prefs-unreadable"));
  }
}

/** The change applies at once. The promise rejects if it could not be stored. */
export function changePrefs(archive: Archive, change: Partial<Prefs>): Promise<void> {
  const { device, store } = archive;
  store.setState(({ prefs }) => ({ prefs: { ...prefs, ...change } }));
  return archive.writeLock.runExclusive(async () => {
    const { prefs, prefsWritable, status } = store.getState();
    if (status === "newer-format") throw new FixstampError("newer-format");
    if (!prefsWritable) throw new FixstampError("prefs-unreadable");
    await prefsFile(device).write(toStoredPrefs(prefs)).catch(failAsWriteError(device.files));
  });
}
