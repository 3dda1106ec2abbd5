import { memo, type ReactNode } from "react";

import { ChoiceRow } from "@/components/ChoiceRow";

import type { StampSettings } from "../lib/settings";

type Choice = "coordFormat" | "altitudeUnit" | "layout" | "position" | "textSize";

const CHOICES: { [K in Choice]: { label: string; options: Record<StampSettings[K], string> } } = {
  coordFormat: { label: "Coordinates", options: { DD: "DD", DMS: "DMS", MGRS: "MGRS" } },
  altitudeUnit: { label: "Altitude unit", options: { m: "Meters", ft: "Feet" } },
  layout: { label: "Layout", options: { overlay: "Overlay", bar: "Data bar" } },
  position: { label: "Position", options: { top: "Top", bottom: "Bottom" } },
  textSize: { label: "Text size", options: { S: "S", M: "M", L: "L", XL: "XL" } },
};

/** A control is given only its own setting, so that a keystroke does not render the whole form. */
export interface StampControlProps<K extends keyof StampSettings> {
  value: StampSettings[K];
  onChange(change: Partial<StampSettings>): void;
}

export const StampChoice = memo(function StampChoice({
  of,
  value,
  onChange,
}: StampControlProps<Choice> & { of: Choice }): ReactNode {
  return (
    <ChoiceRow<string>
      {...CHOICES[of]}
      value={value}
      onChange={(chosen) => onChange({ [of]: chosen })}
    />
  );
});
