import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { TabHeading } from "@/components/TabHeading";
import { SPACE } from "@/constants/metrics";
import { usePrefs } from "@/features/records/hooks/use-prefs";
import type { TimeMode } from "@/features/records/lib/prefs";
import { FieldToggles } from "@/features/stamp/components/FieldToggles";
import { StampChoice } from "@/features/stamp/components/StampChoice";

import { AboutCard } from "./AboutCard";
import { ExampleStamp } from "./ExampleStamp";
import { PermissionsCard } from "./PermissionsCard";

const TIME_MODES: Record<TimeMode, string> = { local: "Local", utc: "UTC", both: "Both" };

export function SettingsScreen(): ReactNode {
  const { prefs, change, restyle } = usePrefs();
  const { stamp } = prefs;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <TabHeading title="Settings" />
        <Section title="Units and formats">
          <Card>
            <StampChoice of="coordFormat" value={stamp.coordFormat} onChange={restyle} />
            <StampChoice of="altitudeUnit" value={stamp.altitudeUnit} onChange={restyle} />
            <ChoiceRow
              label="Time"
              options={TIME_MODES}
              value={prefs.timeMode}
              onChange={(timeMode) => change({ timeMode })}
            />
          </Card>
        </Section>
        <Section title="Stamp for new photos">
          <Card>
            <ExampleStamp prefs={prefs} />
            <View style={styles.toggles}>
              <FieldToggles value={stamp.fields} onChange={restyle} except={["localTime", "utc"]} />
            </View>
            <StampChoice of="layout" value={stamp.layout} onChange={restyle} />
            <StampChoice of="textSize" value={stamp.textSize} onChange={restyle} />
            <SwitchRow
              label="Also save to Photos"
              value={prefs.autoSaveToLibrary}
              onChange={(autoSaveToLibrary) => change({ autoSaveToLibrary })}
            />
          </Card>
        </Section>
        <Section title="Permissions">
          <PermissionsCard />
        </Section>
        <Section title="About Fixstamp">
          <AboutCard />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xl },
  toggles: { paddingHorizontal: SPACE.md, paddingVertical: 8 },
});
