import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

/** The system's own indicator, which keeps turning while a render holds the JavaScript thread. */
export function Spinner({ color }: { color: string }): ReactNode {
  return <ActivityIndicator size="small" color={color} aria-label="Working" />;
}
