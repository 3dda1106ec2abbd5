import { memo, type ReactNode } from "react";

import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { FieldToggles } from "@/features/stamp/components/FieldToggles";
import { StampChoice } from "@/features/stamp/components/StampChoice";
import type { StampSettings } from "@/features/stamp/lib/settings";

import { ColorRow } from "./ColorRow";
import { OpacityRow } from "./OpacityRow";

interface Props {
  settings: StampSettings;
  onChange(change: Partial<StampSettings>): void;
}

export const StampSettingsForm = memo(function StampSettingsForm({
  settings,
  onChange,
}: Props): ReactNode {
  return (
    <>
      <Section title="On the stamp">
        <FieldToggles value={settings.fields} onChange={onChange} />
      </Section>
      <Section title="Appearance">
        <Card>
          <StampChoice of="layout" value={settings.layout} onChange={onChange} />
          <StampChoice of="position" value={settings.position} onChange={onChange} />
          <StampChoice of="textSize" value={settings.textSize} onChange={onChange} />
          <ColorRow value={settings.textColor} onChange={onChange} />
          {settings.layout === "overlay" && (
            <OpacityRow value={settings.bgOpacity} onChange={onChange} />
          )}
        </Card>
      </Section>
      <Section title="Units and formats">
        <Card>
          <StampChoice of="coordFormat" value={settings.coordFormat} onChange={onChange} />
          <StampChoice of="altitudeUnit" value={settings.altitudeUnit} onChange={onChange} />
        </Card>
      </Section>
    </>
  );
});
