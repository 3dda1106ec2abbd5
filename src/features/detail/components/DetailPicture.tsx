import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LocalImage } from "@/components/LocalImage";
import { PhotoBadge } from "@/components/PhotoBadge";
import { ZoomablePicture } from "@/components/ZoomablePicture";
import { SPACE } from "@/constants/metrics";
import { useDevice } from "@/device/device";
import type { PhotoRecord } from "@/features/records/lib/model";
import { StampPreview } from "@/features/stamp/components/StampPreview";
import { readAloud } from "@/features/stamp/lib/content";
import type { Stamp } from "@/features/stamp/lib/disclosure";
import { fitInside, type Size } from "@/lib/size";

interface Props {
  record: PhotoRecord;
  stamp: Stamp;
  box: Size;
}

export function DetailPicture({ record, stamp, box }: Props): ReactNode {
  const kind = record.renderState === "rendered" ? "Stamped photo" : "Stamp preview";
  const stampText = record.stampLocked ? "Recovered with its earlier stamp" : readAloud(stamp);
  const badgePosition =
    stamp.settings.position === "top" ? { bottom: SPACE.sm } : { top: SPACE.sm };
  return (
    <View>
      <ZoomablePicture description={`${kind}. ${stampText}`} box={box}>
        {(room, zoomable) => (
          <StampedImage record={record} stamp={stamp} box={room} zoomable={zoomable} />
        )}
      </ZoomablePicture>
      {record.renderState === "pending" && (
        <View style={[styles.progress, badgePosition]}>
          <PhotoBadge icon="spinner" tone="text" label="Stamping…" />
        </View>
      )}
    </View>
  );
}

/** The stamped file. The preview holds its place until that is written and on screen. */
function StampedImage({ record, stamp, box, zoomable }: Props & { zoomable: boolean }): ReactNode {
  const { files } = useDevice();
  const [loaded, setLoaded] = useState<(Size & { path: string }) | null>(null);
  const path = record.renderState === "rendered" ? record.stampedPath : null;
  const [placeholder] = useState((path && record.thumbPath) || record.originalPath);

  return (
    <View>
      {loaded?.path === path ? (
        <View style={fitInside(loaded, box)} />
      ) : (
        <StampPreview stamp={stamp} photo={record} box={box} zoomable={zoomable && !path}>
          <LocalImage uri={files.uri(placeholder)} fullSize={zoomable} />
        </StampPreview>
      )}
      {path && (
        <LocalImage
          key={path}
          uri={files.uri(path)}
          fullSize={zoomable}
          onLoad={({ source: { width, height } }) => setLoaded({ width, height, path })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { position: "absolute", right: SPACE.sm, pointerEvents: "none" },
});
