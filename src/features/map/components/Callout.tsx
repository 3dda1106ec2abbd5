import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/constants/metrics";
import { fixCaveat } from "@/features/fix/lib/frozen-fix";
import { Thumbnail } from "@/features/records/components/Thumbnail";
import { useCaptions } from "@/features/records/hooks/use-captions";
import { titleOf } from "@/features/records/lib/captions";
import { formatPosition } from "@/lib/geo";
import { countPhotos } from "@/lib/text";

import type { LocatedPhoto } from "../hooks/use-pins";
import { MapCard } from "./MapCard";

interface Props {
  photos: LocatedPhoto[];
  onCalloutPress(id: string): void;
}

/** An ordinary view above the map, because Android leaves images in a native callout blank. */
export function Callout({ photos, onCalloutPress }: Props): ReactNode {
  const captionOf = useCaptions();
  return (
    <MapCard>
      {photos.length > 1 && (
        <AppText role="heading" variant="section" tone="secondary" style={styles.heading}>
          {`${countPhotos(photos.length)} at this spot`}
        </AppText>
      )}
      <FlatList
        data={photos}
        initialNumToRender={4}
        windowSize={5}
        alwaysBounceVertical={false}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            {index > 0 && <Divider bold />}
            <CalloutRow
              photo={item}
              caption={captionOf(item)}
              onPress={() => onCalloutPress(item.id)}
            />
          </>
        )}
      />
    </MapCard>
  );
}

interface RowProps {
  photo: LocatedPhoto;
  caption: string;
  onPress(): void;
}

function CalloutRow({ photo, caption, onPress }: RowProps): ReactNode {
  const [title, place, caveat] = [titleOf(photo), formatPosition(photo, "MGRS"), fixCaveat(photo)];
  return (
    <Touchable
      aria-label={[`Open ${title}`, place, caveat, caption].filter(Boolean).join(", ")}
      style={styles.row}
      onPress={onPress}
    >
      <Thumbnail record={photo} side={72} />
      <View style={styles.words}>
        <AppText variant="button" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="supporting" tone="secondary" tabular>
          {place}
        </AppText>
        {caveat && (
          <AppText variant="tag" tone="warning">
            {caveat}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, padding: SPACE.sm },
  words: { flex: 1, gap: 1 },
});
