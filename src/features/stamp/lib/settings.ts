import * as v from "valibot";

export const StampSettingsSchema = v.object({
  fields: v.object({
    title: v.boolean(),
    latlon: v.boolean(),
    mgrs: v.boolean(),
    altitude: v.boolean(),
    accuracy: v.boolean(),
    localTime: v.boolean(),
    utc: v.boolean(),
  }),
  coordFormat: v.picklist(["DD", "DMS", "MGRS"]),
  altitudeUnit: v.picklist(["m", "ft"]),
  layout: v.picklist(["overlay", "bar"]),
  position: v.picklist(["top", "bottom"]),
  textSize: v.picklist(["S", "M", "L", "XL"]),
  textColor: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  bgOpacity: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
});

export type StampSettings = v.InferOutput<typeof StampSettingsSchema>;
export type StampField = keyof StampSettings["fields"];

export const DEFAULT_STAMP_SETTINGS: StampSettings = {
  fields: {
    title: true,
    latlon: true,
    mgrs: true,
    altitude: true,
    accuracy: true,
    localTime: true,
    utc: true,
  },
  coordFormat: "DD",
  altitudeUnit: "m",
  layout: "overlay",
  position: "bottom",
  textSize: "M",
  textColor: "#FFFFFF",
  bgOpacity: 70,
};

// Given to JSON.stringify, this list fixes the order of the keys and leaves out any id.
const KEYS = Object.keys({ ...DEFAULT_STAMP_SETTINGS, ...DEFAULT_STAMP_SETTINGS.fields });

export function sameSettings(first: StampSettings, second: StampSettings): boolean {
  return JSON.stringify(first, KEYS) === JSON.stringify(second, KEYS);
}
