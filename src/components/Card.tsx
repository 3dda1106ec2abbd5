import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { RADIUS } from "@/constants/metrics";

import { themedStyles } from "./theme";

/** A grouped list: its children are rows, with a line between them. */
export function Card({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
}));
