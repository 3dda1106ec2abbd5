import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { useOpenSettings } from "@/features/permissions/hooks/use-open-settings";

import { FIX_PROBLEMS, type FixProblem } from "../lib/fix-status";

export function FixProblemNotice({ problem }: { problem: FixProblem }): ReactNode {
  const openSettings = useOpenSettings();
  const { cause, remedy } = FIX_PROBLEMS[problem];
  const mendedInAppSettings = problem === "refused" || problem === "approximate";
  return (
    <Notice
      icon="locate-off"
      title={cause}
      body={remedy}
      actions={mendedInAppSettings ? [{ label: "Open settings", onPress: openSettings }] : []}
    />
  );
}
