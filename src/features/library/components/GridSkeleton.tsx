import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/components/theme";
import { RADIUS, SPACE } from "@/constants/metrics";

export function GridSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Opening your library" style={styles.grid}>
      <View style={styles.search} />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={styles.photo} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ placeholder: backgroundColor }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    padding: SPACE.md,
  },
  search: {
    width: "100%",
    height: 50,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor,
  },
  photo: {
    width: "48.5%",
    aspectRatio: 1,
    marginBottom: 60,
    borderRadius: RADIUS.button,
    backgroundColor,
  },
}));
