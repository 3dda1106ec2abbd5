import type { Files } from "@/device/files";

/**
 * Removes files that nothing needs any more, and returns those that would not go. A failure here
 * is not the user's problem: the next start sweeps them.
 */
export async function tidyAway(files: Files, paths: (string | null)[]): Promise<string[]> {
  const stuck: string[] = [];
  for (const path of paths) {
    if (path !== null) await files.remove(path).catch(() => stuck.push(path));
  }
  return stuck;
}
