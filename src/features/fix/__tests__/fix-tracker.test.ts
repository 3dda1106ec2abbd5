import { createPermissionStore } from "@/features/permissions/stores/permission-store";

import { MIDTOWN, toSample } from "../../../../dev/stand-ins/location";
import { describeFix } from "../lib/fix-status";
import { createFixTracker } from "../stores/fix-tracker";

async function watch(permission = "granted") {
  jest.useFakeTimers();
  const watches = new Set();
  let latest = null;
  const location = {
    subscribe(onSample, onError) {
      const entry = { onSample, onError };
      watches.add(entry);
      return () => watches.delete(entry);
    },
    getLatest: () => latest,
    isEnabled: jest.fn(async () => true),
  };
  const permissions = createPermissionStore({ check: async () => permission });
  await permissions.refresh();
  const tracker = createFixTracker({ location, system: { now: () => Date.now() } }, permissions);
  return {
    location,
    watches,
    stop: tracker.watch(),
    frozen: () => tracker.freeze(Date.now()),
    status: (unit = "m") => describeFix(tracker.live.getState(), permission, unit),
    emit(change) {
      latest = toSample({ ...MIDTOWN, ...change }, Date.now());
      watches.forEach(({ onSample }) => onSample(latest));
    },
  };
}

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
afterEach(() => jest.useRealTimers());

test("a sample is fresh for exactly 10 s, and is then kept as stale with its age", async () => {
  const { emit, frozen } = await watch();
  emit();
  await wait(10_000);
  expect(frozen().locationStatus).toBe("ok");
  await wait(1);
  expect(frozen()).toMatchObject({ locationStatus: "stale", fixAgeMs: 10_001, lat: 40.748433 });
});

test.each([
  [10, "m", "Fix ±10 m", "good"],
  [10.01, "m", "Fix ±11 m", "fair"],
  [50, "m", "Fix ±50 m", "fair"],
  [50.01, "m", "Fix ±51 m", "poor"],
  [0.2, "m", "Fix ±1 m", "good"],
  [10, "ft", "Fix ±33 ft", "good"],
  [null, "m", "Fix, accuracy n/a", "poor"],
])(
  "an accuracy of %s metres shown in %s reads %s and is %s",
  async (accuracyM, unit, label, grade) => {
    const { emit, status } = await watch();
    emit({ accuracyM });
    expect(status(unit)).toEqual({ label, grade, problem: null });
  },
);

test("in silence, the chip ages from a fix through Acquiring to No fix", async () => {
  const { emit, status } = await watch();
  expect(status().label).toBe("Acquiring");
  emit();
  await wait(29_000);
  expect(status().label).toBe("Acquiring");
  await wait(1000);
  expect(status()).toMatchObject({ label: "No fix", problem: "silent" });
});

test("a refusal freezes no position, even one left from before", async () => {
  const { emit, frozen, status, watches } = await watch("denied");
  emit();
  expect(frozen()).toMatchObject({ locationStatus: "none", lat: null });
  expect([status().problem, watches.size]).toEqual(["refused", 0]);
});

test("approximate and switched-off location are each named", async () => {
  const { emit, status, location } = await watch("approximate");
  emit({ accuracyM: 2000 });
  expect(status()).toEqual({ label: "Fix ±2000 m", grade: "poor", problem: "approximate" });
  location.isEnabled.mockResolvedValue(false);
  await wait(1000);
  expect(status()).toMatchObject({ label: "No fix", problem: "switched-off" });
});

test("a cached sample stays stale however often it is delivered", async () => {
  const { emit, frozen } = await watch();
  const timestamp = Date.now() - 60_000;
  emit({ timestamp });
  await wait(1000);
  emit({ timestamp });
  expect(frozen()).toMatchObject({ locationStatus: "stale", fixAgeMs: 61_000 });
});

test.each([-3_600_000, 3_600_000])(
  "a live signal is fresh under a phone clock that is %i ms out",
  async (skew) => {
    const { emit, frozen } = await watch();
    emit({ timestamp: Date.now() + skew });
    await wait(1000);
    emit({ timestamp: Date.now() + skew });
    expect(frozen()).toMatchObject({ locationStatus: "ok", fixAgeMs: 0 });
  },
);

test("a watch that fails or falls silent is replaced, and none outlives the stop", async () => {
  const { watches, stop } = await watch();
  const [first] = watches;
  first.onError();
  await wait(2000);
  const [second] = watches;
  await wait(7000);
  const [third] = watches;
  expect([new Set([first, second, third]).size, watches.size]).toEqual([3, 1]);
  stop();
  await wait(60_000);
  expect(watches.size).toBe(0);
});
