import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/metrics";
import { useCaptions } from "@/features/records/hooks/use-captions";
import type { PhotoRecord } from "@/features/records/lib/model";

import { CARD_GUTTER, PhotoCard } from "./PhotoCard";
import { PhotoMenu } from "./PhotoMenu";

// Left on, this would hold the old first row in place and hide a new photo above it.
const FOLLOW_TOP = { disabled: true };

export function PhotoGrid({
  records,
  query,
}: {
  records: PhotoRecord[];
  query: string;
}): ReactNode {
  const list = useRef<FlashListRef<PhotoRecord>>(null);
  const captionOf = useCaptions();
  const [held, setHeld] = useState<PhotoRecord | null>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderItem = useCallback(
    ({ item }: { item: PhotoRecord }) => (
      <PhotoCard record={item} caption={captionOf(item)} onHold={setHeld} />
    ),
    [captionOf],
  );

  return (
    <>
      <FlashList
        ref={list}
        data={records}
        numColumns={2}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        maintainVisibleContentPosition={FOLLOW_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {held && <PhotoMenu record={held} caption={captionOf(held)} onClose={() => setHeld(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md - CARD_GUTTER, paddingTop: 8 },
});
