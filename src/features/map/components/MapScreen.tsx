import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { View } from "react-native";

import { Screen } from "@/components/Screen";
import { usePalette } from "@/components/theme";
import { useMeasuredSize } from "@/components/use-measured-size";
import { isLocated } from "@/features/fix/lib/frozen-fix";
import { LibraryGate } from "@/features/records/components/LibraryGate";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";

import { PhotoMap } from "./PhotoMap";

export function MapScreen(): ReactNode {
  const focused = useIsFocused();
  const navigation = useNavigation<{ setParams(params: { photo?: string }): void }>();
  const { photo: targetId } = useLocalSearchParams<{ photo?: string }>();
  const records = useArchiveState((state) => state.records);
  const ready = useArchiveState((state) => state.status === "ready");
  const photos = useMemo(() => records.filter(isLocated), [records]);
  const [size, onLayout] = useMeasuredSize();
  // Kept here, so that the callout is still open on the way back from Detail.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  if (targetId && selectedIds.join() !== targetId) setSelectedIds([targetId]);

  // "Show on Map" is for one visit, so its parameter goes once the map has opened on it.
  const showing = focused && ready && size !== null;
  useEffect(() => {
    if (showing && targetId) navigation.setParams({ photo: undefined });
  }, [showing, targetId, navigation]);

  return (
    <View style={{ flex: 1, backgroundColor: usePalette().recessed }} onLayout={onLayout}>
      {!ready && (
        <Screen>
          <LibraryGate />
        </Screen>
      )}
      {/* Android leaves ghosts of markers that change while their map is out of view. */}
      {showing && (
        <PhotoMap
          photos={photos}
          size={size}
          target={photos.find(({ id }) => id === targetId)}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
        />
      )}
    </View>
  );
}
