import { createStore, type StoreApi } from "zustand";

import type { Device } from "@/device/device";
import { isAllowed, type PermissionStore } from "@/features/permissions/stores/permission-store";
import { createRequiredContext } from "@/lib/required-context";

import type { LiveFix } from "../lib/fix-status";
import { freezeFix, type FrozenFix, NO_FIX } from "../lib/frozen-fix";
import { ageOf, noteArrival, UNTESTED_CLOCK } from "../lib/sample-clock";
import { keepSubscribed } from "../usecases/keep-subscribed";

const TICK_MS = 1000;
const SILENT_AFTER_MS = 30_000;

export interface FixTracker {
  live: StoreApi<LiveFix>;
  freeze(now: number): FrozenFix;
  /** Keeps `live` current until the returned stop is called. */
  watch(): () => void;
}

export function createFixTracker(
  { location, system }: Pick<Device, "location" | "system">,
  permissions: PermissionStore,
): FixTracker {
  const live = createStore<LiveFix>(() => ({ fix: NO_FIX, switchedOn: true, silent: false }));
  const allowed = (): boolean => isAllowed(permissions.statuses.getState().location);
  let clock = UNTESTED_CLOCK;

  function freeze(now: number): FrozenFix {
    const sample = allowed() ? location.getLatest() : null;
    return sample ? freezeFix(sample, ageOf(clock, sample.timestamp, now)) : NO_FIX;
  }

  function watch(): () => void {
    const startedAt = system.now();

    function publish(): void {
      const now = system.now();
      const fix = freeze(now);
      const waitedMs = Math.min(now - startedAt, fix.fixAgeMs ?? Infinity);
      live.setState({ fix, silent: waitedMs >= SILENT_AFTER_MS });
    }

    function tick(): void {
      publish();
      // Android never tells a watch that location was switched off. If the question itself fails,
      // the last answer stands until the next tick.
      location.isEnabled().then(
        (switchedOn) => live.setState({ switchedOn }),
        () => undefined,
      );
    }

    const unsubscribe = allowed()
      ? keepSubscribed(location, (sample) => {
          clock = noteArrival(clock, sample.timestamp, system.now());
          publish();
        })
      : null;
    const timer = setInterval(tick, TICK_MS);
    tick();

    return () => {
      clearInterval(timer);
      unsubscribe?.();
      // Nothing ages the fix from here on, so the next screen must not start from it.
      live.setState({ fix: NO_FIX, silent: false });
    };
  }

  return { live, freeze, watch };
}

export const [FixTrackerContext, useFixTracker] = createRequiredContext<FixTracker>("FixTracker");
