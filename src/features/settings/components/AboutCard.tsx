import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { SPACE } from "@/constants/metrics";
import { APP_VERSION } from "@/constants/version";
import { useDevice } from "@/device/device";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { formatBytes, NOT_AVAILABLE } from "@/lib/units";

const PRIVACY = [
  "Fixstamp has no account and collects nothing. A photo leaves it only when you share it or save it to Photos. The base map comes from Apple or Google, who see which area you view.",
  "Your library is left out of cloud backups. If you lose this phone or remove the app, the photos go with it, so save or send the ones you need.",
];

export function AboutCard(): ReactNode {
  return (
    <Card>
      <Row label="Space used" icon="hard-drive">
        <AppText variant="label" tone="secondary">
          {useSpaceUsed()}
        </AppText>
      </Row>
      <Row label="Version" icon="info">
        <AppText variant="label" tone="secondary">
          {APP_VERSION}
        </AppText>
      </Row>
      <View>
        <Row label="Privacy" icon="shield-check" />
        {PRIVACY.map((paragraph) => (
          <AppText key={paragraph} variant="supporting" tone="secondary" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

function useSpaceUsed(): string {
  const { files } = useDevice();
  const focused = useIsFocused();
  const records = useArchiveState((state) => state.records);
  const [used, setUsed] = useState("");
  useEffect(() => {
    if (focused)
      void files
        .usedBytes()
        .then(formatBytes, () => NOT_AVAILABLE)
        .then(setUsed);
  }, [files, focused, records]);
  return used;
}

const styles = StyleSheet.create({
  paragraph: { marginTop: -SPACE.xs, marginBottom: SPACE.md, marginHorizontal: SPACE.md },
});
