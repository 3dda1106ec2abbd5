import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { themedStyles } from "@/components/theme";
import { Touchable } from "@/components/Touchable";

const TABS = [
  { name: "index", label: "Capture", icon: "camera" },
  { name: "library", label: "Library", icon: "images" },
  { name: "map", label: "Map", icon: "map" },
  { name: "settings", label: "Settings", icon: "settings" },
] as const;

// React Native maps the "tab" role to no iOS trait, so VoiceOver would not announce a control.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const tone = selected ? "accent" : "secondary";
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={selected}
            feedback="dim"
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={icon} size={24} tone={tone} />
            <AppText variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: palette.page,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: 9 },
}));
