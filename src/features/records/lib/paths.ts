export const INDEX_PATH = "library.json";
export const PREFS_PATH = "prefs.json";

export const FOLDER = {
  drafts: "drafts",
  originals: "originals",
  stamped: "stamped",
  thumbs: "thumbs",
  damaged: "damaged",
};

export const draftPath = (id: string): string => `${FOLDER.drafts}/${id}.json`;
export const originalPath = (id: string): string => `${FOLDER.originals}/${id}.jpg`;
export const thumbPath = (id: string): string => `${FOLDER.thumbs}/${id}.jpg`;

/** Each render gets a name of its own, because images are cached by their URI. */
export function stampedPath(id: string, renderId: string): string {
  return `${FOLDER.stamped}/${id}.${renderId.slice(-8)}.jpg`;
}

/** The id of the photo that a file belongs to. */
export function idOf(path: string): string {
  return path.replace(/^.*\/|\.[^/]*$/g, "");
}
