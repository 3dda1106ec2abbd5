import { freezeFix, NO_FIX } from "@/features/fix/lib/frozen-fix";
import type { Shot } from "@/features/stamp/lib/disclosure";
import type { Moment } from "@/lib/time";

import { type ScriptedFix, toSample } from "../stand-ins/location";

/** What the shutter would have frozen at that moment. */
export function shotAt(moment: Moment, fix: ScriptedFix | null, ageMs: number = 400): Shot {
  const frozen = fix
    ? freezeFix(toSample(fix, Date.parse(moment.createdAt) - ageMs), ageMs)
    : NO_FIX;
  return { ...moment, ...frozen, recovered: false };
}
