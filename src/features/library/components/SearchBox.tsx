import { type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { themedStyles, usePalette } from "@/components/theme";
import { RADIUS, SPACE, TARGET } from "@/constants/metrics";
import { TYPE } from "@/constants/type-scale";

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange(value: string): void;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search" size={20} tone="secondary" />
      <TextInput
        aria-label="Search"
        placeholder="Search title, notes or MGRS"
        placeholderTextColor={palette.tertiary}
        selectionColor={palette.accentGraphic}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        style={styles.input}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== "" && <IconButton icon="x" label="Clear" onPress={() => onChange("")} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACE.md,
    marginTop: SPACE.md,
    marginBottom: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.recessed,
  },
  focused: { borderColor: palette.outline },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: SPACE.sm,
    color: palette.text,
    // `styles.focused` indicates focus, so the default focus ring is disabled.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
