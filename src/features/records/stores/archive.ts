import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";

import type { Device } from "@/device/device";
import type { Stamper } from "@/features/stamp/stamper";
import { createRequiredContext } from "@/lib/required-context";
import type { Toasts } from "@/lib/toasts";

import { EMPTY_INDEX } from "../lib/library-index";
import type { Draft, LibraryIndex } from "../lib/model";
import { DEFAULT_PREFS, type Prefs } from "../lib/prefs";

export interface ArchiveState extends LibraryIndex {
  status: "loading" | "ready" | "newer-format" | "library-unreadable";
  /** What had to be repaired at start, until the user dismisses it. */
  repairNotice: string | null;
  drafts: Draft[];
  prefs: Prefs;
  /** False until the stored preferences have been read, so that they are never overwritten unseen. */
  prefsWritable: boolean;
  /** Encoding freezes the screen, so the screens say when it may happen. */
  renderAllowed: boolean;
}

/** All that the user has stored, with what the use cases need to change it. */
export interface Archive {
  device: Device;
  stamper: Stamper;
  toasts: Toasts;
  store: StoreApi<ArchiveState>;
  /** Held for every change to a stored file, and while the library loads. */
  writeLock: Mutex;
  /** Photos begun since start. They do not wait for the library, whose clean-up must spare them. */
  capturedIds: Set<string>;
}

export function createArchive(device: Device, stamper: Stamper, toasts: Toasts): Archive {
  const store = createStore<ArchiveState>(() => ({
    ...EMPTY_INDEX,
    status: "loading",
    repairNotice: null,
    drafts: [],
    prefs: DEFAULT_PREFS,
    prefsWritable: false,
    renderAllowed: false,
  }));
  return { device, stamper, toasts, store, writeLock: new Mutex(), capturedIds: new Set() };
}

export const [ArchiveContext, useArchive] = createRequiredContext<Archive>("Archive");
