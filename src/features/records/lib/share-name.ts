import { disclosureOf, type Stamp } from "@/features/stamp/lib/disclosure";
import { truncateText } from "@/lib/text";
import { wallClock } from "@/lib/time";

// At four bytes a character, the whole name stays under the usual limit of 255 bytes.
const MAX_TITLE_CHARACTERS = 56;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;

/** A file name that is safe on every file system, and tells nothing that the stamp hides. */
export function shareName(stamp: Stamp): string {
  const { title, clockOffsetMin } = disclosureOf(stamp);
  const words = title?.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  const name = truncateText(words.join("-"), MAX_TITLE_CHARACTERS).replace(/-$/, "") || "Fixstamp";

  if (clockOffsetMin === null) return `${name}${RESERVED_ON_WINDOWS.test(name) ? "_" : ""}.jpg`;
  const { date, time } = wallClock(stamp.shot.createdAt, clockOffsetMin);
  const zone = stamp.settings.fields.localTime ? "" : "Z";
  return `${name}_${date}_${time.replaceAll(":", "")}${zone}.jpg`;
}
