import type { LocationSample, LocationSource } from "@/device/location";

const RETRY_AFTER_ERROR_MS = 2000;
// Soon enough that a watch which iOS has paused is replaced before its fix goes stale.
const RETRY_AFTER_SILENCE_MS = 7000;

/** A subscription that replaces itself when it fails or falls silent. Returns its stop. */
export function keepSubscribed(
  source: LocationSource,
  onSample: (sample: LocationSample) => void,
): () => void {
  let unsubscribe: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resubscribeIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(resubscribe, delayMs);
  }

  function resubscribe(): void {
    const stopPrevious = unsubscribe;
    resubscribeIn(RETRY_AFTER_SILENCE_MS);
    unsubscribe = source.subscribe(
      (sample) => {
        resubscribeIn(RETRY_AFTER_SILENCE_MS);
        onSample(sample);
      },
      () => resubscribeIn(RETRY_AFTER_ERROR_MS),
    );
    // Stopped second, so that a receiver which is still searching is not powered down.
    stopPrevious?.();
  }

  resubscribe();
  return () => {
    clearTimeout(timer);
    unsubscribe?.();
  };
}
