import type { Archive } from "../stores/archive";
import { loadLibrary } from "./load-library";
import { loadPrefs } from "./prefs";
import { startRenderQueue } from "./render-queue";

/** Resolves as soon as a photo can be taken. The library goes on loading behind that. */
export async function startArchive(archive: Archive): Promise<void> {
  // The cache is cleared before the camera can put a photo in it. Leftovers harm nothing.
  await Promise.allSettled([archive.device.cache.clear(), loadPrefs(archive)]);
  startRenderQueue(archive);
  void loadLibrary(archive);
}
