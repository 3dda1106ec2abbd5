import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { usePalette } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  body: string;
  tone?: "warning" | "accent";
  actions?: Action[];
}

/** A banner that says what is wrong and what to do about it. */
export function Notice({ icon, title, body, tone = "warning", actions = [] }: Props): ReactNode {
  return (
    <View style={[styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <View accessible aria-live="polite">
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
          <AppText variant="supporting">{body}</AppText>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} feedback="dim" style={styles.action} onPress={onPress}>
                <AppText variant="strong" tone={tone} style={styles.link}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.notice },
  words: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl, marginBottom: -SPACE.md },
  action: { justifyContent: "center" },
  link: { textDecorationLine: "underline" },
});
