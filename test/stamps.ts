import { load } from "exifreader";

import { DEFAULT_STAMP_SETTINGS } from "@/features/stamp/lib/settings";
import { inspectJpeg } from "@/features/stamp/jpeg/inspect";
import { createStamper } from "@/features/stamp/stamper";

import { shotAt } from "../dev/samples/shot";
import { MIDTOWN } from "../dev/stand-ins/location";
import { graphics } from "./graphics";

const AFTERNOON = {
  createdAt: "2027-01-07T19:32:08.600Z",
  tzOffsetMin: -300,
  tzName: "America/New_York",
};

export const NO_FIELDS = Object.fromEntries(
  Object.keys(DEFAULT_STAMP_SETTINGS.fields).map((field) => [field, false]),
);

export const stamper = createStamper(graphics);

/** A default stamp at the reference fix, with whatever is given changed. `fix: null` has no fix. */
export function makeStamp({
  title = "North wall crack",
  fix = {},
  ageMs,
  moment,
  fields,
  ...settings
} = {}) {
  return {
    title,
    shot: shotAt({ ...AFTERNOON, ...moment }, fix && { ...MIDTOWN, ...fix }, ageMs),
    settings: {
      ...DEFAULT_STAMP_SETTINGS,
      ...settings,
      fields: { ...DEFAULT_STAMP_SETTINGS.fields, ...fields },
    },
  };
}

export async function stampPhoto(photo, stamp) {
  const original = new Uint8Array(photo);
  const { layout, applyTo } = await stamper.prepare(stamp, inspectJpeg(original));
  return { layout, jpeg: Buffer.from(applyTo(original)) };
}

export function readExif(jpeg) {
  return load(jpeg, { expanded: true });
}
