import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/AppText";
import { usePalette } from "@/components/theme";
import { SPACE } from "@/constants/metrics";
import { TYPE } from "@/constants/type-scale";
import { countCharacters } from "@/lib/text";

import { limitEdit } from "../lib/limit-edit";

// The input reaches up under its label by this much, so that a tap anywhere in the row lands in it.
const LABEL_OVERLAP = 24;

interface Props {
  label: string;
  placeholder: string;
  limit: number;
  value: string;
  multiline?: boolean;
  onChange(value: string): void;
  onFocus(): void;
  onBlur(): void;
}

export function TextField({
  label,
  limit,
  value,
  onChange,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const count = countCharacters(value);
  const full = count >= limit;
  const roomy = rest.multiline && (focused || count > 0);

  return (
    <View>
      <View style={styles.labels}>
        <AppText aria-hidden variant="tag" tone={focused ? "accent" : "secondary"}>
          {label}
        </AppText>
        {(focused || count > 0) && (
          <AppText
            variant="tag"
            tone={full ? "accent" : "secondary"}
            tabular
            accessibilityLiveRegion={full ? "polite" : "none"}
          >
            {`${full ? "Limit reached · " : ""}${count}/${limit}`}
          </AppText>
        )}
      </View>
      <TextInput
        {...rest}
        aria-label={label}
        value={value}
        numberOfLines={roomy ? 4 : 1}
        enterKeyHint={rest.multiline ? undefined : "done"}
        placeholderTextColor={palette.tertiary}
        selectionColor={palette.accentGraphic}
        style={[
          styles.input,
          count > 0 && !rest.multiline && TYPE.strong,
          roomy && styles.roomy,
          { color: palette.text },
        ]}
        onChangeText={(typed) => onChange(limitEdit(value, typed, limit))}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: 9,
  },
  input: {
    ...TYPE.body,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: 9,
    paddingHorizontal: SPACE.md,
    textAlignVertical: "top",
    // The label colour and the counter indicate focus, so the default focus ring is disabled.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // A fixed height, so that the field scrolls to its caret and always fits above the keyboard.
  roomy: { height: 80, marginTop: 0, paddingTop: 0 },
});
