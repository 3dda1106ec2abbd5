import type { PhotoRecord } from "@/features/records/lib/model";

type Searchable = Pick<PhotoRecord, "title" | "notes" | "mgrs">;

// Latin, Greek and Cyrillic accents, Arabic vowel signs, and marks that take no room.
const IGNORED = /[\u0300-\u036f\u064b-\u0652\ufe0f]|\p{Cf}/gu;

// Letters that NFKD does not decompose, and the smart punctuation of phone keyboards.
const PLAIN_FORMS: Record<string, string> = {
  Æ: "AE",
  Œ: "OE",
  Ø: "O",
  Ł: "L",
  Đ: "D",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
};
const ORNATE = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

// Upper case, because it also unites ß with ss and the two forms of sigma.
function fold(text: string): string {
  return text
    .normalize("NFKD")
    .replace(IGNORED, "")
    .normalize("NFC")
    .toUpperCase()
    .replace(ORNATE, (character) => PLAIN_FORMS[character] ?? character)
    .replace(/\s+/g, " ")
    .trim();
}

const unspaced = (text: string): string => text.replaceAll(" ", "");

// Records are never changed in place, so each is folded once.
const folded = new WeakMap<Searchable, { words: string; grid: string }>();

export function search<T extends Searchable>(records: T[], query: string): T[] {
  const words = fold(query);
  if (words === "") return records;
  const grid = unspaced(words);

  return records.filter((record) => {
    let text = folded.get(record);
    if (!text) {
      text = {
        words: `${fold(record.title)}\n${fold(record.notes)}`,
        grid: unspaced(record.mgrs ?? ""),
      };
      folded.set(record, text);
    }
    return text.words.includes(words) || text.grid.includes(grid);
  });
}
