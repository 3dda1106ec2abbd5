import { useEffect, useState } from "react";

// Android reports neither ready nor an error while another app holds the camera.
const START_TIMEOUT_MS = 10_000;

export interface CameraState {
  phase: "off" | "starting" | "ready" | "failed";
  /** Changes on each `restart`. Use it as the viewfinder's `key`. */
  sessionId: number;
  onReady(): void;
  onError(): void;
  restart(): void;
}

export function useCameraState(isEnabled: boolean): CameraState {
  const [phase, setPhase] = useState<CameraState["phase"]>("starting");
  const [sessionId, setSessionId] = useState(0);
  if (!isEnabled && phase !== "starting") setPhase("starting");

  useEffect(() => {
    if (!isEnabled || phase !== "starting") return;
    const timer = setTimeout(() => setPhase("failed"), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, phase]);

  return {
    phase: isEnabled ? phase : "off",
    sessionId,
    // iOS can report ready after it has reported an error.
    onReady: () => setPhase((current) => (current === "failed" ? current : "ready")),
    onError: () => setPhase("failed"),
    restart() {
      setPhase("starting");
      setSessionId((id) => id + 1);
    },
  };
}
