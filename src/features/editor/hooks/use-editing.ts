import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { goBack } from "@/components/go-back";
import { type Task, useTask } from "@/components/use-task";
import { sameEdits } from "@/features/records/lib/edits";
import type { Edits } from "@/features/records/lib/model";
import { useArchive } from "@/features/records/stores/archive";
import { discardDraft, reviseDraft } from "@/features/records/usecases/drafts";
import { editRecord } from "@/features/records/usecases/edit-record";
import { saveDraft } from "@/features/records/usecases/save-draft";

import type { Subject } from "../lib/subject";

// Writing blocks the thread on a phone, so it waits until the preview has been drawn.
const MIRROR_AFTER_MS = 100;

type Exit = "back" | "detail" | "library";

export interface Editing {
  edits: Edits;
  change(change: Partial<Edits>): void;
  restyle(change: Partial<Edits["settings"]>): void;
  save: Task;
  /** Leaves the draft on disk, so that the user can make room for it. Offered once Save fails. */
  keepForLater: (() => void) | null;
  askingToDiscard: boolean;
  discard: Task;
  keepEditing(): void;
}

export function useEditing({ id, isNew, edits: initial }: Subject): Editing {
  const archive = useArchive();
  const [edits, setEdits] = useState(initial);
  const [saveFailed, setSaveFailed] = useState(false);
  const [askingToDiscard, setAsking] = useState(false);
  const [exit, setExit] = useState<Exit | null>(null);

  // Cancel, the hardware button and the swipe all go back, so this one guard asks for each.
  usePreventRemove(exit === null && (isNew || !sameEdits(edits, initial)), () => {
    Keyboard.dismiss();
    setAsking(true);
  });

  // Leaving takes a render, so that the guard is down first.
  useEffect(() => {
    if (exit === "back") goBack();
    if (exit === "detail") router.replace(`/photo/${id}`);
    if (exit === "library") router.dismissTo("/library");
  }, [exit, id]);

  const restyle = useCallback<Editing["restyle"]>(
    (change) =>
      setEdits((current) => ({ ...current, settings: { ...current.settings, ...change } })),
    [],
  );

  useEffect(() => {
    if (!isNew || edits === initial) return;
    const timer = setTimeout(() => void reviseDraft(archive, id, edits), MIRROR_AFTER_MS);
    return () => clearTimeout(timer);
  }, [archive, id, isNew, edits, initial]);

  const save = useTask(async () => {
    Keyboard.dismiss();
    await (isNew ? saveDraft : editRecord)(archive, id, edits).catch((error: unknown) => {
      setSaveFailed(true);
      throw error;
    });
    setExit(isNew ? "detail" : "back");
  });

  const discard = useTask(async () => {
    setAsking(false);
    await discardDraft(archive, id);
    setExit("back");
  });

  return {
    edits,
    change: (change) => setEdits((current) => ({ ...current, ...change })),
    restyle,
    save,
    keepForLater: isNew && saveFailed ? () => setExit("library") : null,
    askingToDiscard,
    discard,
    keepEditing: () => setAsking(false),
  };
}
