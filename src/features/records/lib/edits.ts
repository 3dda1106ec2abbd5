import { sameSettings } from "@/features/stamp/lib/settings";
import { toSingleLine, truncateText } from "@/lib/text";

import type { Edits } from "./model";

export const TITLE_LIMIT = 80;
export const NOTES_LIMIT = 1000;

export function tidyText({ title, notes }: Edits): Pick<Edits, "title" | "notes"> {
  return {
    title: truncateText(toSingleLine(title), TITLE_LIMIT),
    notes: truncateText(notes.trim(), NOTES_LIMIT),
  };
}

export function sameEdits(first: Edits, second: Edits): boolean {
  return (
    first.title === second.title &&
    first.notes === second.notes &&
    first.saveToPhotos === second.saveToPhotos &&
    sameSettings(first.settings, second.settings)
  );
}
