import { useRef, useState } from "react";

import { useToasts } from "@/lib/toasts";

export interface Task {
  busy: boolean;
  run(): void;
}

/** Work that a button starts. It ignores taps while it runs, and a failure becomes a toast. */
export function useTask(work: () => Promise<unknown>): Task {
  const toasts = useToasts();
  const [busy, setBusy] = useState(false);
  // The second tap of a double tap can land before the next render, so state alone is too slow.
  const running = useRef(false);
  return {
    busy,
    run() {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      void work()
        .catch(toasts.report)
        .finally(() => {
          running.current = false;
          setBusy(false);
        });
    },
  };
}
