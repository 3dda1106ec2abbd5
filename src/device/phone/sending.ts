import { Asset } from "expo-media-library";
import { shareAsync } from "expo-sharing";

import type { PhotoLibrary, Sharing } from "../outputs";

export const photoLibrary: PhotoLibrary = {
  // This hands over the file itself, so its EXIF survives. `saveToLibraryAsync` only throws.
  add: async (uri) => void (await Asset.create(uri)),
};

export const sharing: Sharing = {
  share: (uri) => shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" }),
};
