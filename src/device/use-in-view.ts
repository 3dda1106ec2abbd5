import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useDevice } from "./device";

/** Whether this screen is the current one and the app is in the foreground. */
export function useInView(): boolean {
  const { system } = useDevice();
  const [active, setActive] = useState(true);
  useEffect(() => system.onActiveChange(setActive), [system]);
  return useIsFocused() && active;
}
