import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { IconAction } from "@/components/IconButton";
import { Spinner } from "@/components/Spinner";
import { usePalette } from "@/components/theme";
import { Touchable } from "@/components/Touchable";
import { useTask } from "@/components/use-task";
import { RADIUS, SPACE, TARGET } from "@/constants/metrics";
import { isLocated } from "@/features/fix/lib/frozen-fix";
import { useShare } from "@/features/records/hooks/use-share";
import type { PhotoRecord } from "@/features/records/lib/model";
import { useArchive } from "@/features/records/stores/archive";
import { saveToPhotos } from "@/features/records/usecases/send-photo";

// A save can finish between the two taps of a double tap, which would add two copies to Photos.
const DOUBLE_TAP_TIMEOUT_MS = 500;
const MIN_ACTION_WIDTH = 64;

export function DetailActions({ record }: { record: PhotoRecord }): ReactNode {
  const { id } = record;
  const archive = useArchive();
  const share = useShare(id);
  const save = useTask(() => saveToPhotos(archive, id), { minDurationMs: DOUBLE_TAP_TIMEOUT_MS });
  const failed = record.renderState === "failed";
  return (
    <View style={styles.row}>
      <RoundAction
        primary
        icon="share"
        label="Share"
        disabled={failed}
        busy={share.busy}
        onPress={share.run}
      />
      <RoundAction
        icon="download"
        label="Save to Photos"
        // The queue is about to save a copy that was asked for in the editor.
        disabled={failed || record.exportWanted}
        busy={save.busy}
        onPress={save.run}
      />
      <RoundAction
        icon="pencil"
        label="Edit"
        onPress={() => router.navigate({ pathname: "/editor", params: { id } })}
      />
      <RoundAction
        icon="map-pin"
        label="Show on Map"
        disabled={!isLocated(record)}
        onPress={() => router.dismissTo({ pathname: "/map", params: { photo: id } })}
      />
    </View>
  );
}

interface RoundActionProps extends IconAction {
  primary?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

function RoundAction({ icon, label, primary, busy, ...rest }: RoundActionProps): ReactNode {
  const palette = usePalette();
  const minWidth = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  const color = primary ? palette.onAccent : palette.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      feedback="dim"
      style={[styles.action, { minWidth }]}
      {...rest}
    >
      <View
        style={[styles.disc, { backgroundColor: primary ? palette.accentFill : palette.control }]}
      >
        {busy ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
      </View>
      <AppText variant="tag" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACE.sm,
    marginTop: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
  action: { flex: 1, alignItems: "center", gap: SPACE.xs },
  label: { textAlign: "center" },
  disc: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
