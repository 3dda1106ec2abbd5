import * as v from "valibot";

import { FrozenFixSchema } from "@/features/fix/lib/frozen-fix";
import type { Shot } from "@/features/stamp/lib/disclosure";
import { StampSettingsSchema } from "@/features/stamp/lib/settings";
import type { Size } from "@/lib/size";

import { slicedArray } from "./sliced-array";

const Timestamp = v.pipe(v.string(), v.isoTimestamp());

const ShotSchema = v.object({
  createdAt: Timestamp,
  tzOffsetMin: v.number(),
  tzName: v.string(),
  ...FrozenFixSchema.entries,
  recovered: v.boolean(),
});

export const RenderErrorSchema = v.picklist([
  "render-failed",
  "render-interrupted",
  "photo-damaged",
  "photo-too-large",
  "low-space",
  "write-failed",
]);

const PhotoRecordSchema = v.object({
  id: v.string(),
  ...ShotSchema.entries,
  originalPath: v.string(),
  stampedPath: v.nullable(v.string()),
  /** True if `stampedPath` holds a fix that the record lacks, so a new render would destroy it. */
  stampLocked: v.optional(v.boolean()),
  thumbPath: v.nullable(v.string()),
  width: v.number(),
  height: v.number(),
  title: v.string(),
  notes: v.string(),
  stampSettingsId: v.string(),
  exportWanted: v.boolean(),
  exportedToLibrary: v.boolean(),
  renderState: v.picklist(["pending", "rendered", "failed"]),
  renderError: v.nullable(RenderErrorSchema),
  /** Renders that began and never reported back, because the app was killed or crashed. */
  unfinishedRenders: v.number(),
  updatedAt: Timestamp,
});

export const StoredSettingsSchema = v.object({ id: v.string(), ...StampSettingsSchema.entries });

export const LibraryIndexSchema = v.pipeAsync(
  v.objectAsync({
    /** Newest first. */
    records: slicedArray(PhotoRecordSchema),
    stampSettings: v.array(StoredSettingsSchema),
    /** Files of deleted photos that may still be on disk. */
    deleting: v.array(v.string()),
  }),
  v.check(({ records, stampSettings }) => {
    const ids = new Set(stampSettings.map(({ id }) => id));
    return records.every((record) => ids.has(record.stampSettingsId));
  }),
);

const EditsSchema = v.object({
  title: v.string(),
  notes: v.string(),
  settings: StampSettingsSchema,
  saveToPhotos: v.boolean(),
});

export const StoredDraftSchema = v.object({ shot: ShotSchema, edits: EditsSchema });

export type RenderError = v.InferOutput<typeof RenderErrorSchema>;
export type PhotoRecord = v.InferOutput<typeof PhotoRecordSchema>;
export type StoredSettings = v.InferOutput<typeof StoredSettingsSchema>;
export type LibraryIndex = v.InferOutput<typeof LibraryIndexSchema>;
export type StoredDraft = v.InferOutput<typeof StoredDraftSchema>;

/** All that the user can change about a photo. */
export type Edits = v.InferOutput<typeof EditsSchema>;

/** A photo that is taken and not yet saved. Its size is 0 by 0 when its file is unusable. */
export interface Draft extends Size {
  id: string;
  shot: Shot;
  edits: Edits;
  renderError: RenderError | null;
}
