import { useState } from "react";

export interface CameraState {
  phase: "off" | "starting" | "ready" | "failed";
  onReady(): void;
  onError(): void;
  retry(): void;
}

export function useCameraState(wanted: boolean): CameraState {
  const [phase, setPhase] = useState<CameraState["phase"]>("starting");
  if (!wanted && phase !== "starting") setPhase("starting");
  return {
    phase: wanted ? phase : "off",
    // iOS can report ready after it has reported an error.
    onReady: () => setPhase((current) => (current === "failed" ? current : "ready")),
    onError: () => setPhase("failed"),
    retry: () => setPhase("starting"),
  };
}
