import { type LengthUnit, UNITS_PER_METRE } from "@/lib/units";

import { floorToTickStep } from "./tick-step";
import { metresPerPoint, type Viewport } from "./viewport";

const MAX_WIDTH_POINTS = 120;
const LARGER_UNIT = { m: { name: "km", size: 1000 }, ft: { name: "mi", size: 5280 } };

/** Returns a rounded distance, and its width in points at the centre of the viewport. */
export function computeScaleBar(
  { lat, zoom }: Viewport,
  unit: LengthUnit,
): { label: string; width: number } {
  const maxDistance = MAX_WIDTH_POINTS * metresPerPoint(lat, zoom) * UNITS_PER_METRE[unit];
  const labelUnit =
    maxDistance >= LARGER_UNIT[unit].size ? LARGER_UNIT[unit] : { name: unit, size: 1 };
  const labelValue = floorToTickStep(maxDistance / labelUnit.size);
  return {
    label: `${labelValue.toLocaleString("en-US")} ${labelUnit.name}`,
    width: (MAX_WIDTH_POINTS * labelValue * labelUnit.size) / maxDistance,
  };
}
