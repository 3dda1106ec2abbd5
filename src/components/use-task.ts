import { useRef, useState } from "react";

import { sleep } from "@/lib/sleep";
import { useToasts } from "@/lib/toasts";

export interface Task {
  busy: boolean;
  run(): void;
}

interface TaskOptions {
  /** The task stays busy for at least this long, unless it rejects. */
  minDurationMs?: number;
}

/** Wraps `action` for a button. `run` is ignored while busy, and a rejection becomes a toast. */
export function useTask(action: () => Promise<unknown>, { minDurationMs }: TaskOptions = {}): Task {
  const toasts = useToasts();
  const [busy, setBusy] = useState(false);
  // The second tap of a double tap can arrive before the render that updates `busy`.
  const isRunning = useRef(false);
  return {
    busy,
    run() {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusy(true);
      const promises = [action()];
      if (minDurationMs) promises.push(sleep(minDurationMs));
      void Promise.all(promises)
        .catch(toasts.report)
        .finally(() => {
          isRunning.current = false;
          setBusy(false);
        });
    },
  };
}
