import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";

import { RADIUS, SPACE } from "@/constants/metrics";
import { useDevice } from "@/device/device";
import { useToasts } from "@/lib/toasts";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const KINDS = {
  done: { icon: "check", cue: "success", durationMs: 2600 },
  problem: { icon: "triangle-alert", cue: "error", durationMs: 5000 },
} as const;

export function ToastHost(): ReactNode {
  const { haptics } = useDevice();
  const { store, dismiss } = useToasts();
  const toast = useStore(store, (state) => state.current);

  useEffect(() => {
    if (!toast) return;
    haptics.play(KINDS[toast.kind].cue);
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, haptics]);

  if (!toast) return null;
  return (
    <View style={styles.layer}>
      <Snackbar
        key={toast.id}
        visible
        role="alert"
        elevation={0}
        duration={KINDS[toast.kind].durationMs}
        onDismiss={dismiss}
        style={styles.toast}
      >
        <View style={styles.row}>
          <Icon name={KINDS[toast.kind].icon} size={18} tone="page" />
          <AppText variant="label" tone="page" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  // It floats above the tab bar and the Save button, and lets taps through.
  layer: { ...StyleSheet.absoluteFill, bottom: 72, left: 12, right: 12, pointerEvents: "none" },
  toast: { borderRadius: RADIUS.notice },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  message: { flex: 1 },
});
