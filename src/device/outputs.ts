export interface PhotoLibrary {
  add(uri: string): Promise<void>;
}

export interface Sharing {
  /** Resolves when the sheet closes, whether or not anything was sent. */
  share(uri: string): Promise<void>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export type HapticCue = "shutter" | "select" | "success" | "error";

export interface Haptics {
  /** Never throws: feedback is not worth failing an action for. */
  play(cue: HapticCue): void;
}
