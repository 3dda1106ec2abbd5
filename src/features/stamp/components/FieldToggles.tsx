import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToggleChip } from "@/components/ToggleChip";

import type { StampField } from "../lib/settings";
import type { StampControlProps } from "./StampChoice";

const FIELD_NAMES: Record<StampField, string> = {
  title: "Title",
  latlon: "Lat/lon",
  mgrs: "MGRS",
  altitude: "Altitude",
  accuracy: "Accuracy",
  localTime: "Local time",
  utc: "UTC",
};

interface Props extends StampControlProps<"fields"> {
  except?: StampField[];
}

export const FieldToggles = memo(function FieldToggles({
  value,
  onChange,
  except = [],
}: Props): ReactNode {
  const fields = (Object.keys(FIELD_NAMES) as StampField[]).filter(
    (field) => !except.includes(field),
  );
  return (
    <View style={styles.chips}>
      {fields.map((field) => (
        <ToggleChip
          key={field}
          label={FIELD_NAMES[field]}
          checked={value[field]}
          onChange={(shown) => onChange({ fields: { ...value, [field]: shown } })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
