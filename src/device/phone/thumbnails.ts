import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { Thumbnails } from "../graphics";

export const thumbnails: Thumbnails = {
  async make(uri, size) {
    // The context holds the whole decoded photo, far too much to leave to the garbage collector.
    const context = ImageManipulator.manipulate(uri);
    try {
      const image = await context.resize(size).renderAsync();
      try {
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
      } finally {
        image.release();
      }
    } finally {
      context.release();
    }
  },
};
