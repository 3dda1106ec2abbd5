import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { themedStyles } from "@/components/theme";
import { Touchable } from "@/components/Touchable";
import { RADIUS } from "@/constants/metrics";
import type { StampControlProps } from "@/features/stamp/components/StampChoice";
import { groundFor, TEXT_COLORS } from "@/features/stamp/lib/inks";

export const ColorRow = memo(function ColorRow({
  value,
  onChange,
}: StampControlProps<"textColor">): ReactNode {
  const styles = useStyles();
  return (
    <Row label="Text color">
      <View role="radiogroup" aria-label="Text color" style={styles.group}>
        {Object.entries(TEXT_COLORS).map(([name, textColor]) => {
          const chosen = textColor === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              feedback="dim"
              style={styles.centred}
              onPress={() => onChange({ textColor })}
            >
              <View style={[styles.centred, styles.swatch, { backgroundColor: textColor }]}>
                {chosen && <Icon name="check" size={18} color={groundFor(textColor).plate} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", marginHorizontal: -8 },
  centred: { alignItems: "center", justifyContent: "center" },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
