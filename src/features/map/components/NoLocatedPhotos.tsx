import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";

import { MapCard } from "./MapCard";

export function NoLocatedPhotos(): ReactNode {
  return (
    <MapCard>
      <EmptyState
        title="No located photos"
        body="Photos taken with a fix appear here."
        action={{ label: "Capture", onPress: () => router.navigate("/") }}
      />
    </MapCard>
  );
}
