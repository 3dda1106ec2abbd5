import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { PhotoBadge } from "@/components/PhotoBadge";
import { Touchable } from "@/components/Touchable";
import { useDevice } from "@/device/device";
import { Thumbnail } from "@/features/records/components/Thumbnail";
import { titleOf } from "@/features/records/lib/captions";
import type { PhotoRecord } from "@/features/records/lib/model";

import { badgesOf } from "../lib/badges";

/** Half the gap between two cards. */
export const CARD_GUTTER = 5;

const SCREEN_READER_ACTIONS = [{ name: "menu", label: "Share or delete" }];

interface Props {
  record: PhotoRecord;
  caption: string;
  onHold(record: PhotoRecord): void;
}

export const PhotoCard = memo(function PhotoCard({ record, caption, onHold }: Props): ReactNode {
  const { haptics } = useDevice();
  const title = titleOf(record);
  const badges = badgesOf(record);

  function hold(): void {
    Keyboard.dismiss();
    haptics.play("select");
    onHold(record);
  }

  return (
    <Touchable
      aria-label={[title, caption, ...badges.map(({ label }) => label)].join(", ")}
      accessibilityActions={SCREEN_READER_ACTIONS}
      feedback="dim"
      style={styles.card}
      onPress={() => router.navigate(`/photo/${record.id}`)}
      onLongPress={hold}
      onAccessibilityAction={hold}
    >
      <Thumbnail record={record} />
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
      <View style={styles.badges}>
        {badges.map((badge) => (
          <PhotoBadge key={badge.label} {...badge} />
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_GUTTER, marginBottom: 18 },
  badges: { position: "absolute", top: 8, left: 8, right: 8, alignItems: "flex-start", gap: 4 },
  title: { marginTop: 8 },
});
