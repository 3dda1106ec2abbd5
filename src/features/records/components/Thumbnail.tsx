import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { LocalImage } from "@/components/LocalImage";
import { themedStyles } from "@/components/theme";
import { RADIUS } from "@/constants/metrics";
import { useDevice } from "@/device/device";

import type { PhotoRecord } from "../lib/model";

/** A square of the given side, or as wide as its parent. */
export function Thumbnail({ record, side }: { record: PhotoRecord; side?: number }): ReactNode {
  const { files } = useDevice();
  const styles = useStyles();
  // The original serves until the thumbnail is made, unless it is too damaged or large to decode.
  const path = record.thumbPath ?? (record.width > 0 ? record.originalPath : null);
  return (
    <View style={[styles.square, { width: side ?? "100%" }]}>
      {path ? (
        <LocalImage uri={files.uri(path)} recyclingKey={record.id} />
      ) : (
        <Icon name="image-off" tone="secondary" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  square: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.button,
    backgroundColor: palette.placeholder,
  },
}));
