import type { ReactNode } from "react";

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

export interface StampControlProps {
  settings: StampSettings;
  onChange(settings: StampSettings): void;
}

export function StampChoice<K extends Choice>({
  of,
  settings,
  onChange,
}: StampControlProps & { of: K }): ReactNode {
  return (
    <ChoiceRow<StampSettings[K]>
      label={CHOICES[of].label}
      options={CHOICES[of].options}
      value={settings[of]}
      onChange={(value) => onChange({ ...settings, [of]: value })}
    />
  );
}
