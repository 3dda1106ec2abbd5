import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { RADIUS } from "@/constants/metrics";
import { TYPE } from "@/constants/type-scale";
import { useDevice } from "@/device/device";

import type { IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { usePalette } from "./theme";

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  kind?: "primary" | "secondary";
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, onPress, kind = "primary", icon, busy }: Props): ReactNode {
  const { haptics } = useDevice();
  const palette = usePalette();
  const primary = kind === "primary";
  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={label}
      icon={busy ? ({ color }) => <Spinner color={color} /> : icon}
      disabled={busy}
      buttonColor={primary ? palette.accentFill : palette.control}
      textColor={primary ? palette.onAccent : palette.text}
      // Paper keeps a label to one line, so past this size it would be cut off.
      maxFontSizeMultiplier={2}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={TYPE.button}
      onPress={() => {
        onPress();
        haptics.play("select");
      }}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button, alignSelf: "stretch" },
  content: { minHeight: 54 },
});
