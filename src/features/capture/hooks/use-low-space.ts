import { useEffect, useState } from "react";

import { useDevice } from "@/device/device";
import { useInView } from "@/device/use-in-view";
import { isRunningLow } from "@/features/records/storage/space";

const CHECK_EVERY_MS = 3000;

export function useLowSpace(): boolean {
  const { files } = useDevice();
  const inView = useInView();
  const [low, setLow] = useState(false);

  useEffect(() => {
    if (!inView) return;
    const check = (): void => void isRunningLow(files).then(setLow);
    const timer = setInterval(check, CHECK_EVERY_MS);
    check();
    return () => clearInterval(timer);
  }, [files, inView]);

  return low;
}
