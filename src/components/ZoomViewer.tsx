import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResumableZoom } from "react-native-zoom-toolkit";

import { SPACE } from "@/constants/metrics";
import type { Size } from "@/lib/size";

import { FullScreenModal } from "./FullScreenModal";
import { IconButton } from "./IconButton";
import { PhotoBadge } from "./PhotoBadge";
import { useMeasuredSize } from "./use-measured-size";

interface Props {
  /** Draws the picture so that it fits the box. */
  children(box: Size): ReactNode;
  onClose(): void;
}

export function ZoomViewer({ children, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [box, onLayout] = useMeasuredSize();
  return (
    <FullScreenModal label="Full-screen photo" onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={styles.stage}
        onLayout={onLayout}
        onAccessibilityEscape={onClose}
      >
        {box && (
          <ResumableZoom maxScale={5} extendGestures>
            <View>{children(box)}</View>
          </ResumableZoom>
        )}
        <View style={[styles.close, { top: insets.top + SPACE.md }]}>
          <IconButton icon="x" label="Close" ground="filled" onPress={onClose} />
        </View>
        <View style={[styles.hint, { bottom: insets.bottom + SPACE.lg }]}>
          <PhotoBadge icon="zoom-in" tone="secondary" label="Pinch or double-tap to zoom" />
        </View>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", backgroundColor: "black" },
  close: { position: "absolute", right: SPACE.md },
  hint: { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "none" },
});
