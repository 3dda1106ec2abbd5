import type { Files } from "@/device/files";
import { classify, FixstampError } from "@/lib/errors";

// Room for the largest stamped photo and the index, and a warning well before that runs out.
const WARN_BELOW_BYTES = 500e6;
const REFUSE_BELOW_BYTES = 100e6;

async function isBelow(files: Files, bytes: number): Promise<boolean> {
  return (await files.freeBytes().catch(() => Infinity)) < bytes;
}

export function isRunningLow(files: Files): Promise<boolean> {
  return isBelow(files, WARN_BELOW_BYTES);
}

export async function requireSpace(files: Files): Promise<void> {
  if (await isBelow(files, REFUSE_BELOW_BYTES)) throw new FixstampError("low-space");
}

/** For `write.catch(…)`. The systems' own errors do not say reliably that the disk is full. */
export function failAsWriteError(files: Files): (error: unknown) => Promise<never> {
  return async (error) => {
    throw classify(error, (await isRunningLow(files)) ? "low-space" : "write-failed");
  };
}
