import type { PermissionStatus } from "@/device/permissions";
import { formatAccuracy, type LengthUnit, wholeAccuracy } from "@/lib/units";

import type { FrozenFix } from "./frozen-fix";

const GOOD_WITHIN_M = 10;
const FAIR_WITHIN_M = 50;

export interface LiveFix {
  /** What the shutter would freeze now. */
  fix: FrozenFix;
  switchedOn: boolean;
  /** The watch has waited too long for a fresh sample. */
  silent: boolean;
}

export type FixProblem = "switched-off" | "refused" | "approximate" | "silent";

export interface FixStatus {
  label: string;
  grade: "good" | "fair" | "poor" | "acquiring" | "none";
  problem: FixProblem | null;
}

export const FIX_PROBLEMS: Record<FixProblem, { cause: string; remedy: string }> = {
  "switched-off": {
    cause: "Location is switched off",
    remedy: "Turn on location services for this phone.",
  },
  refused: {
    cause: "Location access is off",
    remedy: "Allow Fixstamp to use your location.",
  },
  approximate: {
    cause: "Location is only approximate",
    remedy: "Turn on precise location for Fixstamp.",
  },
  silent: {
    cause: "No satellite signal",
    remedy: "Move to where you can see the sky.",
  },
};

export function describeFix(
  { fix, switchedOn, silent }: LiveFix,
  permission: PermissionStatus | null,
  unit: LengthUnit,
): FixStatus {
  // iOS also reports "denied" while location is switched off, so the switch is checked first.
  if (!switchedOn) return noFix("switched-off");
  if (permission === "denied") return noFix("refused");

  const problem = permission === "approximate" ? "approximate" : null;
  if (fix.locationStatus !== "ok") {
    return silent
      ? noFix(problem ?? "silent")
      : { label: "Acquiring", grade: "acquiring", problem };
  }
  if (fix.accuracyM === null) return { label: "Fix, accuracy n/a", grade: "poor", problem };
  const label = `Fix ${formatAccuracy(fix.accuracyM, unit)}`;
  return { label, grade: gradeOf(fix.accuracyM, unit), problem };
}

function noFix(problem: FixProblem): FixStatus {
  return { label: "No fix", grade: "none", problem };
}

/** Judged on the number as it is shown, so that one number never has two colours. */
function gradeOf(accuracyM: number, unit: LengthUnit): FixStatus["grade"] {
  const shown = wholeAccuracy(accuracyM, unit);
  if (shown <= wholeAccuracy(GOOD_WITHIN_M, unit)) return "good";
  return shown <= wholeAccuracy(FAIR_WITHIN_M, unit) ? "fair" : "poor";
}
