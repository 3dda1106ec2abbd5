const MESSAGES = {
  "camera-failed": "The camera didn't take the photo. Try again.",
  "low-space": "Not enough free space. Free some up, then try again.",
  "write-failed": "Couldn't write to this phone's storage. Try again.",
  "render-failed": "Couldn't draw the stamp. The original photo is safe.",
  "render-interrupted": "The app closed twice while stamping this photo. The original is safe.",
  "photo-damaged": "This photo's file is incomplete or damaged, so it can't be stamped.",
  "photo-too-large": "This photo is over 110 megapixels, too large to stamp.",
  "photo-gone": "This photo is no longer in your library.",
  "photos-refused": "Access to Photos is off, so the photo stays in Fixstamp only.",
  "export-failed": "Couldn't save to Photos. The photo is still in Fixstamp.",
  "share-failed": "Couldn't share the photo. Try again.",
  "copy-failed": "Couldn't copy. Try again.",
  "settings-failed": "Couldn't open system settings. Open them from your home screen.",
  "newer-format": "A newer Fixstamp saved this data. Update the app to open or change it.",
  "library-unreadable": "Couldn't read your library. Nothing in it was changed.",
  "prefs-unreadable": "Couldn't open your settings. Changes to them last until the app closes.",
  unexpected: "Something went wrong. Try again.",
} as const;

export type ErrorCode = keyof typeof MESSAGES;

export class FixstampError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, cause?: unknown) {
    super(MESSAGES[code], { cause });
    this.code = code;
  }
}

export function messageFor(code: ErrorCode): string {
  return MESSAGES[code];
}

/** Keeps an error that already has a code, and gives any other the fallback. */
export function classify(error: unknown, fallback: ErrorCode): FixstampError {
  return error instanceof FixstampError ? error : new FixstampError(fallback, error);
}

/** For `promise.catch(failAs("write-failed"))`. */
export function failAs(fallback: ErrorCode): (error: unknown) => never {
  return (error) => {
    throw classify(error, fallback);
  };
}
