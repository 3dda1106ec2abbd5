/** What the arrivals so far say about the receiver's clock. */
export interface SampleClock {
  /** The phone's clock minus the receiver's. */
  skewMs: number;
  last: { timestamp: number; arrivedAt: number } | null;
}

export const UNTESTED_CLOCK: SampleClock = { skewMs: 0, last: null };

const MAX_JITTER_MS = 1000;

/**
 * A watch can open with a cached sample, so one old timestamp means an old fix. Timestamps that
 * advance in step with their arrivals mean a live signal, and then any gap is the clocks' own.
 */
export function noteArrival(clock: SampleClock, timestamp: number, arrivedAt: number): SampleClock {
  const last = { timestamp, arrivedAt };
  if (clock.last === null) return { ...clock, last };
  const advance = timestamp - clock.last.timestamp;
  const jitter = Math.abs(arrivedAt - clock.last.arrivedAt - advance);
  const inStep = advance > 0 && jitter <= Math.min(MAX_JITTER_MS, advance / 2);
  return { skewMs: inStep ? arrivedAt - timestamp : clock.skewMs, last };
}

/** A sample from the future is as doubtful as one from the past, so an age has no sign. */
export function ageOf(clock: SampleClock, timestamp: number, now: number): number {
  return Math.abs(now - timestamp - clock.skewMs);
}
