import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import type { FlashMode } from "@/device/camera";

const NEXT_MODE: Record<FlashMode, FlashMode> = { off: "auto", auto: "on", on: "off" };

export function FlashButton({
  mode,
  onChange,
}: {
  mode: FlashMode;
  onChange(mode: FlashMode): void;
}): ReactNode {
  return (
    <View>
      <IconButton
        icon={mode === "off" ? "zap-off" : "zap"}
        label={`Flash ${mode}`}
        ground="filled"
        onPress={() => onChange(NEXT_MODE[mode])}
      />
      {mode === "auto" && (
        <View aria-hidden style={styles.auto}>
          <AppText variant="tab" allowFontScaling={false}>
            A
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  auto: { position: "absolute", right: 9, bottom: 6, pointerEvents: "none" },
});
