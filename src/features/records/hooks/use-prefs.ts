import type { Prefs } from "../lib/prefs";
import { useArchive } from "../stores/archive";
import { changePrefs } from "../usecases/prefs";
import { useArchiveState } from "./use-archive-state";

export function usePrefs(): [Prefs, (change: Partial<Prefs>) => void] {
  const archive = useArchive();
  const prefs = useArchiveState((state) => state.prefs);
  return [prefs, (change) => void changePrefs(archive, change).catch(archive.toasts.report)];
}
