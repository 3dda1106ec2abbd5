import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { type Task, useTask } from "@/components/use-task";

import { useArchive } from "../stores/archive";
import { shareStamped } from "../usecases/send-photo";

/** Waits for the stamp and shares it. A user who has moved on by then gets no share sheet. */
export function useShare(id: string, onFailure?: () => void): Task {
  const archive = useArchive();
  const departures = useRef(0);
  useFocusEffect(useCallback(() => () => void (departures.current += 1), []));

  return useTask(() => {
    const atPress = departures.current;
    const stillHere = (): boolean => departures.current === atPress;
    return shareStamped(archive, id, stillHere).catch((error: unknown) => {
      if (stillHere()) onFailure?.();
      throw error;
    });
  });
}
