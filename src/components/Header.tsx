import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACE, TARGET } from "@/constants/metrics";

import { AppText } from "./AppText";
import { type IconAction, IconButton } from "./IconButton";
import { themedStyles } from "./theme";

interface Props {
  title: string;
  leading: IconAction;
  trailing?: IconAction;
}

export function Header({ title, leading, trailing }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton {...leading} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.slot}>{trailing && <IconButton {...trailing} />}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  title: { flex: 1, textAlign: "center" },
  slot: { width: TARGET },
}));
