import type { Stamp } from "@/features/stamp/lib/disclosure";
import { sameSettings, type StampSettings } from "@/features/stamp/lib/settings";

import { tidyText } from "./edits";
import type { Draft, LibraryIndex, PhotoRecord, StoredSettings } from "./model";
import { originalPath } from "./paths";

export const EMPTY_INDEX: LibraryIndex = { records: [], stampSettings: [], deleting: [] };

export const AWAITING_RENDER = {
  renderState: "pending",
  renderError: null,
  unfinishedRenders: 0,
} as const;

export function findRecord(index: LibraryIndex, id: string): PhotoRecord | undefined {
  return index.records.find((record) => record.id === id);
}

export function stampOf(stored: StoredSettings[], record: PhotoRecord): Stamp {
  const settings = stored.find(({ id }) => id === record.stampSettingsId);
  if (!settings) throw new Error(`Record ${record.id} has no stamp settings.`);
  return { shot: record, title: record.title, settings };
}

/** Most photos are stamped alike, so equal settings are stored once. */
export function storeSettings(
  stored: StoredSettings[],
  settings: StampSettings,
  newId: string,
): { stampSettings: StoredSettings[]; stampSettingsId: string } {
  const twin = stored.find((each) => sameSettings(each, settings));
  if (twin) return { stampSettings: stored, stampSettingsId: twin.id };
  return { stampSettings: [...stored, { ...settings, id: newId }], stampSettingsId: newId };
}

export function withDrafts(index: LibraryIndex, drafts: Draft[], savedAt: string): LibraryIndex {
  let { stampSettings } = index;
  const added = drafts.map(({ id, shot, edits, width, height }): PhotoRecord => {
    const stored = storeSettings(stampSettings, edits.settings, id);
    stampSettings = stored.stampSettings;
    return {
      id,
      ...shot,
      originalPath: originalPath(id),
      stampedPath: null,
      thumbPath: null,
      width,
      height,
      ...tidyText(edits),
      stampSettingsId: stored.stampSettingsId,
      exportWanted: edits.saveToPhotos,
      exportedToLibrary: false,
      ...AWAITING_RENDER,
      updatedAt: savedAt,
    };
  });
  return { ...index, stampSettings, records: [...added, ...index.records].sort(newestFirst) };
}

export function withChange(
  index: LibraryIndex,
  id: string,
  change: Partial<PhotoRecord>,
): LibraryIndex {
  const records = index.records.map((each) => (each.id === id ? { ...each, ...change } : each));
  return { ...index, records };
}

/** Only the index's own fields, without settings that no photo uses any more. */
export function compact({ records, stampSettings, deleting }: LibraryIndex): LibraryIndex {
  const used = new Set(records.map((record) => record.stampSettingsId));
  return { records, stampSettings: stampSettings.filter(({ id }) => used.has(id)), deleting };
}

export function filesOf(record: PhotoRecord): string[] {
  return [record.originalPath, record.stampedPath, record.thumbPath].filter((p) => p !== null);
}

function newestFirst(a: PhotoRecord, b: PhotoRecord): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}
