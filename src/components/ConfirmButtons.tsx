import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/metrics";

import { type Action, Button } from "./Button";

interface Props {
  cancel: Action;
  confirm: Action;
  busy?: boolean;
}

/**
 * The buttons of a destructive confirmation. `confirm` comes last, so it never has initial focus
 * and is never under the second tap of a double tap on the menu item that opened it.
 */
export function ConfirmButtons({ cancel, confirm, busy }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <Button {...cancel} kind="secondary" />
      </View>
      <View style={styles.cell}>
        <Button {...confirm} icon="trash" busy={busy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  cell: { flexGrow: 1, minWidth: "48%" },
});
