import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="triangle-alert"
        title="Something went wrong"
        body="Fixstamp couldn't show this screen. Your photos are safe, including any that you haven't saved yet."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </Screen>
  );
}
