import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useOpenSettings } from "@/features/permissions/hooks/use-open-settings";

export function CameraTrouble({
  refused,
  onRetry,
}: {
  refused: boolean;
  onRetry(): void;
}): ReactNode {
  const openSettings = useOpenSettings();
  return refused ? (
    <EmptyState
      icon="camera-off"
      title="Camera access is off"
      body="Fixstamp needs the camera to take photos. They stay on this phone."
      action={{ label: "Open settings", onPress: openSettings }}
    />
  ) : (
    <EmptyState
      icon="camera-off"
      title="The camera didn't start"
      body="Another app may be using it. Close that app, then try again."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
