import { findRecord, stampOf } from "@/features/records/lib/library-index";
import type { Draft } from "@/features/records/lib/model";
import type { ArchiveState } from "@/features/records/stores/archive";

/** What the editor works on: a new photo, or a saved one with its edits so far. */
export interface Subject extends Draft {
  isNew: boolean;
  /** True if the stamp cannot be rendered again. See `PhotoRecord.stampLocked`. */
  stampLocked: boolean;
}

export function findSubject(state: ArchiveState, id: string): Subject | null {
  const draft = state.drafts.find((each) => each.id === id);
  if (draft) return { ...draft, isNew: true, stampLocked: false };

  const record = findRecord(state, id);
  if (!record) return null;
  const { title, notes, exportWanted, width, height, renderError, stampLocked = false } = record;
  const { settings } = stampOf(state.stampSettings, record);
  const edits = { title, notes, settings, saveToPhotos: exportWanted };
  return { id, shot: record, edits, width, height, renderError, isNew: false, stampLocked };
}
