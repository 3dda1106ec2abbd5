import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { useMeasuredSize } from "@/components/use-measured-size";
import { SPACE } from "@/constants/metrics";
import { titleOf } from "@/features/records/lib/captions";
import type { PhotoRecord } from "@/features/records/lib/model";
import type { Stamp } from "@/features/stamp/lib/disclosure";

import { byline, fileFacts, positionFacts, timeFacts } from "../lib/facts";
import { DetailActions } from "./DetailActions";
import { DetailNotices } from "./DetailNotices";
import { DetailPicture } from "./DetailPicture";
import { FactList } from "./FactList";

// Even under a portrait photo, the title and the actions stay in sight.
const PICTURE_SHARE = 0.52;

export function DetailBody({ record, stamp }: { record: PhotoRecord; stamp: Stamp }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [room, onLayout] = useMeasuredSize();
  return (
    <ScrollView onLayout={onLayout} contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}>
      {room && record.width > 0 && (
        <DetailPicture
          record={record}
          stamp={stamp}
          box={{ ...room, height: room.height * PICTURE_SHARE }}
        />
      )}
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="heading" selectable>
          {titleOf(record)}
        </AppText>
        <AppText variant="supporting" tone="secondary">
          {byline(record)}
        </AppText>
      </View>
      <DetailNotices record={record} />
      <DetailActions record={record} />
      <FactList title="Position" facts={positionFacts(record)} />
      <FactList title="Time" facts={timeFacts(record)} />
      <Section title="Notes">
        <Card>
          <AppText selectable tone={record.notes ? "text" : "secondary"} style={styles.notes}>
            {record.notes || "None yet"}
          </AppText>
        </Card>
      </Section>
      <FactList title="File" facts={fileFacts(record)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  notes: { padding: SPACE.md },
});
