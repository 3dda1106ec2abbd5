import { useStore } from "zustand";

import { type ArchiveState, useArchive } from "../stores/archive";

export function useArchiveState<T>(select: (state: ArchiveState) => T): T {
  return useStore(useArchive().store, select);
}
