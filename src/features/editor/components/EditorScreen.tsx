import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";

import { PhotoGone } from "@/features/records/components/PhotoGone";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { useArchive } from "@/features/records/stores/archive";

import { findSubject } from "../lib/subject";
import { Editor } from "./Editor";

export function EditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useArchive();
  const found = useArchiveState(
    (state) => state.status === "ready" || findSubject(state, id) !== null,
  );
  // Read once: saving turns a draft into a record, and discarding removes it, while this still shows.
  const subject = useMemo(
    () => (found ? findSubject(store.getState(), id) : null),
    [found, store, id],
  );
  return subject ? <Editor key={id} subject={subject} /> : <PhotoGone />;
}
