import { Image, type ImageProps } from "expo-image";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

interface Props extends Pick<ImageProps, "onLoad" | "recyclingKey"> {
  uri: string;
  /** Keeps every pixel, for zooming in. */
  fullSize?: boolean;
}

/** A picture from this device that fills its parent. What it shows is for the parent to say. */
export const LocalImage = memo(function LocalImage({ uri, fullSize, ...rest }: Props): ReactNode {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit={fullSize ? "fill" : "cover"}
      // A disk cache would keep copies of photos that the user has deleted.
      cachePolicy={fullSize ? "none" : "memory"}
      // With "fill", Android only shrinks a bitmap that it would crash on drawing.
      allowDownscaling={!fullSize || Platform.OS === "android"}
      style={styles.image}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
