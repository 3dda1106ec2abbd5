import type { Device } from "@/device/device";
import type { Size } from "@/lib/size";

import type { PhotoRecord } from "../lib/model";
import { thumbPath } from "../lib/paths";

// A square Library card is about this many pixels across on a dense screen.
const SHORT_SIDE = 512;

/** The thumbnail's path. Null when none could be made, which is no reason to fail the stamp. */
export async function ensureThumbnail(
  { files, cache, thumbnails }: Device,
  record: PhotoRecord,
  { width, height }: Size,
): Promise<string | null> {
  const path = thumbPath(record.id);
  if (await files.exists(path)) return path;

  const scale = Math.min(1, SHORT_SIDE / Math.min(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  try {
    const uri = await thumbnails.make(files.uri(record.originalPath), size);
    await cache.moveToDocuments(uri, path).catch(async (error: unknown) => {
      await cache.remove(uri);
      throw error;
    });
    return path;
  } catch {
    return null;
  }
}
