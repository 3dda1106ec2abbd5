export function zeroPad(value: number, digits: number): string {
  return String(value).padStart(digits, "0");
}

/** Counts code points, so that an emoji is not two characters. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncate(text: string, maxCharacters: number): string {
  return Array.from(text).slice(0, maxCharacters).join("");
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
