import { splitGraphemes } from "unicode-segmenter/grapheme";

export function zeroPad(value: number, digits: number): string {
  return String(value).padStart(digits, "0");
}

/** Counts code points, so that an emoji is not two characters. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the longest prefix of `text` within `maxCodePoints` that splits no grapheme cluster. */
export function truncateText(text: string, maxCodePoints: number): string {
  let prefix = "";
  let codePointCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += countCharacters(grapheme);
    if (codePointCount > maxCodePoints) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Pasted line breaks, tabs, control characters and runs of spaces become one space. */
export function toSingleLine(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export function countPhotos(count: number): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? "photo" : "photos"}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
