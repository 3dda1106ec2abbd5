import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE, TARGET } from "@/constants/metrics";

import { AppText } from "./AppText";
import { FullScreenModal } from "./FullScreenModal";
import { themedStyles } from "./theme";

interface Props extends PropsWithChildren {
  title: string;
  body: string;
  onClose(): void;
}

/** Open for as long as it is mounted. Its children are its buttons, and one of them must close it. */
export function Sheet({ title, body, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FullScreenModal label={title} onClose={onClose}>
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <View
          style={{ flexGrow: 1, minHeight: top + TARGET }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <ScrollView
          bounces={false}
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
        >
          <View style={styles.handle} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="secondary" style={styles.body}>
            {body}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </FullScreenModal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  sheet: {
    flexGrow: 0,
    backgroundColor: palette.raised,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  body: { marginTop: -4, marginBottom: SPACE.sm },
}));
