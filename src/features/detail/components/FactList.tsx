import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { SPACE } from "@/constants/metrics";
import { useDevice } from "@/device/device";
import { failAs } from "@/lib/errors";
import { useToasts } from "@/lib/toasts";

import type { Fact } from "../lib/facts";

export function FactList({ title, facts }: { title: string; facts: Fact[] }): ReactNode {
  const { clipboard } = useDevice();
  const toasts = useToasts();
  if (facts.length === 0) return null;

  const copy = (value: string): void =>
    void clipboard
      .copy(value)
      .catch(failAs("copy-failed"))
      .then(() => toasts.confirm("Copied"), toasts.report);

  return (
    <Section title={title}>
      <Card>
        {facts.map(({ label, value, note, copyAs }) => (
          <View key={label} style={styles.row}>
            <View accessible style={styles.words}>
              <AppText variant="tag" tone="secondary">
                {label}
              </AppText>
              <AppText variant="strong" tabular selectable>
                {value}
              </AppText>
              {note ? (
                <AppText variant="caption" tone="secondary">
                  {note}
                </AppText>
              ) : null}
            </View>
            {copyAs && <IconButton icon="copy" label={copyAs} onPress={() => copy(value)} />}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.md, paddingRight: 2 },
  words: { flex: 1, paddingVertical: 9 },
});
