import * as v from "valibot";

import { DEFAULT_STAMP_SETTINGS, type StampSettings } from "@/features/stamp/lib/settings";
import type { Region } from "@/lib/geo";

import { type Edits, StoredSettingsSchema } from "./model";

export type TimeMode = "local" | "utc" | "both";

export interface Prefs {
  stamp: StampSettings;
  timeMode: TimeMode;
  autoSaveToLibrary: boolean;
  lastMapRegion: Region | null;
}

export const DEFAULT_PREFS: Prefs = {
  stamp: DEFAULT_STAMP_SETTINGS,
  timeMode: "both",
  autoSaveToLibrary: false,
  lastMapRegion: null,
};

export const StoredPrefsSchema = v.object({
  defaultStampSettingsId: v.string(),
  stampSettings: v.array(StoredSettingsSchema),
  timeMode: v.picklist(["local", "utc", "both"]),
  autoSaveToLibrary: v.boolean(),
  lastMapRegion: v.nullable(
    v.object({ lat: v.number(), lon: v.number(), latDelta: v.number(), lonDelta: v.number() }),
  ),
});

export type StoredPrefs = v.InferOutput<typeof StoredPrefsSchema>;

export function toStoredPrefs({ stamp, ...rest }: Prefs): StoredPrefs {
  const id = "default";
  return { ...rest, defaultStampSettingsId: id, stampSettings: [{ ...stamp, id }] };
}

export function fromStoredPrefs(stored: StoredPrefs): Prefs {
  const { defaultStampSettingsId, stampSettings, ...rest } = stored;
  const stamp = stampSettings.find(({ id }) => id === defaultStampSettingsId);
  return { ...rest, stamp: stamp ?? DEFAULT_STAMP_SETTINGS };
}

/** In Settings, the time mode stands for the two time toggles. */
export function newPhotoSettings({
  stamp,
  timeMode,
}: Pick<Prefs, "stamp" | "timeMode">): StampSettings {
  const fields = { ...stamp.fields, localTime: timeMode !== "utc", utc: timeMode !== "local" };
  return { ...stamp, fields };
}

/** How the editor starts for a new photo. */
export function defaultEdits(prefs: Prefs): Edits {
  const saveToPhotos = prefs.autoSaveToLibrary;
  return { title: "", notes: "", settings: newPhotoSettings(prefs), saveToPhotos };
}
