/**
 * Frees a Skia object as soon as the work is done. Left to the garbage collector, decoded frames
 * pile up by the gigabyte. Skia's factories return null when they fail.
 */
export function disposing<T extends { dispose(): void }, Result>(
  object: T | null,
  work: (object: T) => Result,
): Result {
  if (!object) throw new Error("Skia could not make the object.");
  try {
    return work(object);
  } finally {
    object.dispose();
  }
}
