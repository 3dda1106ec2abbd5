import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";

export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          aria-level={2}
          variant="section"
          tone="secondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginHorizontal: SPACE.md, marginTop: SPACE.md, gap: SPACE.xs },
  title: { marginHorizontal: SPACE.xs },
});
