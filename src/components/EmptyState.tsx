import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { themedStyles } from "./theme";

interface Props {
  icon?: IconName;
  title: string;
  body: string;
  action?: Action;
}

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} tone="accent" />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="title" style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="secondary" style={[styles.centred, styles.body]}>
        {body}
      </AppText>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flexGrow: 1, justifyContent: "center", padding: SPACE.lg, gap: SPACE.xs },
  disc: {
    alignSelf: "center",
    padding: SPACE.lg,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentTint,
  },
  centred: { textAlign: "center" },
  body: { marginBottom: SPACE.lg, marginHorizontal: SPACE.md },
}));
