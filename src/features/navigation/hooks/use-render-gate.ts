import { usePathname } from "expo-router";
import { useCallback, useLayoutEffect, useRef } from "react";

import { useArchive } from "@/features/records/stores/archive";

const MUST_STAY_LIVE = ["/", "/editor"];
// Switching tabs reports no transition, so a new screen gets this long to paint or to start one.
const SETTLE_MS = 150;
// A swipe that is let go halfway may never report its end.
const LONGEST_TRANSITION_MS = 1000;

/** Lets the queue render only while a frozen moment does no harm. Returns the stack's listeners. */
export function useRenderGate(): Record<"transitionStart" | "transitionEnd", () => void> {
  const { store } = useArchive();
  const pathname = usePathname();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const holdFor = useCallback(
    (delayMs: number): void => {
      clearTimeout(timer.current);
      store.setState({ renderAllowed: false });
      if (MUST_STAY_LIVE.includes(pathname)) return;
      timer.current = setTimeout(() => store.setState({ renderAllowed: true }), delayMs);
    },
    [store, pathname],
  );

  useLayoutEffect(() => {
    holdFor(SETTLE_MS);
    return () => clearTimeout(timer.current);
  }, [holdFor]);

  return { transitionStart: () => holdFor(LONGEST_TRANSITION_MS), transitionEnd: () => holdFor(0) };
}
