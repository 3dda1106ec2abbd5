import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import type { Tone } from "@/constants/palette";
import type { PermissionName, PermissionStatus } from "@/device/permissions";
import { useOpenSettings } from "@/features/permissions/hooks/use-open-settings";
import { usePermission } from "@/features/permissions/hooks/use-permission";
import { usePermissionStore } from "@/features/permissions/stores/permission-store";
import { useToasts } from "@/lib/toasts";

const STATUSES: Record<PermissionStatus, { word: string; tone: Tone }> = {
  granted: { word: "Allowed", tone: "good" },
  approximate: { word: "Approximate", tone: "warning" },
  denied: { word: "Not allowed", tone: "accent" },
  undetermined: { word: "Not asked yet", tone: "secondary" },
};

export function PermissionsCard(): ReactNode {
  const { refresh } = usePermissionStore();
  const { report } = useToasts();
  useFocusEffect(useCallback(() => void refresh().catch(report), [refresh, report]));
  return (
    <Card>
      <PermissionRow name="camera" label="Camera" icon="camera" />
      <PermissionRow name="location" label="Location" icon="map-pin" />
      <PermissionRow name="photos" label="Photo library" icon="images" />
    </Card>
  );
}

interface RowProps {
  name: PermissionName;
  label: string;
  icon: IconName;
}

function PermissionRow({ name, label, icon }: RowProps): ReactNode {
  const openSettings = useOpenSettings();
  const status = usePermission(name);
  const { word, tone } = status
    ? STATUSES[status]
    : ({ word: "Checking", tone: "secondary" } as const);
  const said = name === "location" && status === "granted" ? "While using" : word;
  return (
    <Touchable
      aria-label={`${label}, ${said}`}
      accessibilityHint="Opens system settings"
      onPress={openSettings}
    >
      <Row label={label} icon={icon}>
        <AppText variant="label" tone={tone}>
          {said}
        </AppText>
        <Icon name="chevron-right" size={18} tone="secondary" />
      </Row>
    </Touchable>
  );
}
