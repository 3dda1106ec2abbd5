import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/lib/size";

import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";
import { ZoomViewer } from "./ZoomViewer";

interface Props {
  description: string;
  box: Size;
  /** Draws the picture to fit a box: in the page, and again when a tap opens it full screen. */
  children(box: Size, zoomable: boolean): ReactNode;
}

export function ZoomablePicture({ description, box, children }: Props): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.mat}>
      <View accessible role="img" aria-label={description}>
        {children(box, false)}
      </View>
      <Touchable
        aria-label="View full screen"
        style={StyleSheet.absoluteFill}
        onPress={() => setOpen(true)}
      >
        {null}
      </Touchable>
      {open && (
        <ZoomViewer onClose={() => setOpen(false)}>{(screen) => children(screen, true)}</ZoomViewer>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mat: { alignItems: "center", backgroundColor: palette.placeholder },
}));
