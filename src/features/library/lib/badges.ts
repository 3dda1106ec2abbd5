import type { Badge } from "@/components/PhotoBadge";
import type { PhotoRecord } from "@/features/records/lib/model";

export function badgesOf({ locationStatus, mocked, renderState }: PhotoRecord): Badge[] {
  const badges: (Badge | false)[] = [
    locationStatus === "none" && { label: "No location", icon: "map-pin-off", tone: "warning" },
    locationStatus === "stale" && { label: "Stale fix", icon: "clock", tone: "warning" },
    mocked && { label: "Mock location", icon: "locate-off", tone: "warning" },
    renderState === "failed" && { label: "Render failed", icon: "triangle-alert", tone: "accent" },
    renderState === "pending" && { label: "Stamping…", icon: "spinner", tone: "text" },
  ];
  return badges.filter((badge) => badge !== false);
}
