import { Skia } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { Graphics } from "../graphics";

export const graphics: Graphics = {
  skia: Skia,
  async readFont(asset) {
    // For a bundled asset, this copies it out of the app's package and touches no network.
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
  fallbackFonts: async () => [],
};
