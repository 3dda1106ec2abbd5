import type { Prefs } from "../lib/prefs";
import { useArchive } from "../stores/archive";
import { changePrefs } from "../usecases/prefs";
import { useArchiveState } from "./use-archive-state";

interface PrefsControls {
  prefs: Prefs;
  change(change: Partial<Prefs>): void;
  /** Changes the stamp for new photos. */
  restyle(change: Partial<Prefs["stamp"]>): void;
}

export function usePrefs(): PrefsControls {
  const archive = useArchive();
  const prefs = useArchiveState((state) => state.prefs);
  const change = (next: Partial<Prefs>): void =>
    void changePrefs(archive, next).catch(archive.toasts.report);
  return { prefs, change, restyle: (next) => change({ stamp: { ...prefs.stamp, ...next } }) };
}
