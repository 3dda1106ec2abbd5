import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { SPACE } from "@/constants/metrics";
import { NOTES_LIMIT, TITLE_LIMIT } from "@/features/records/lib/edits";
import type { Edits } from "@/features/records/lib/model";
import { FieldToggles } from "@/features/stamp/components/FieldToggles";
import { StampChoice, type StampControlProps } from "@/features/stamp/components/StampChoice";

import { ColorRow } from "./ColorRow";
import { OpacityRow } from "./OpacityRow";
import { TextField } from "./TextField";

interface Props {
  edits: Edits;
  onChange(change: Partial<Edits>): void;
}

export function EditorForm({ edits, onChange }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const titleHeight = useRef(0);
  const typingAt = useRef<number | null>(null);
  const stamp: StampControlProps = {
    settings: edits.settings,
    onChange: (settings) => onChange({ settings }),
  };

  // Runs on focus, and again when the keyboard has taken its share of the screen.
  function keepFieldInView(y: number | null): void {
    typingAt.current = y;
    if (y !== null) scroller.current?.scrollTo({ y });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: SPACE.lg }}
      onLayout={() => keepFieldInView(typingAt.current)}
    >
      <Section>
        <Card>
          <View onLayout={({ nativeEvent }) => (titleHeight.current = nativeEvent.layout.height)}>
            <TextField
              label="Title"
              placeholder="What does this photo show?"
              limit={TITLE_LIMIT}
              value={edits.title}
              onChange={(title) => onChange({ title })}
              onFocus={() => keepFieldInView(0)}
              onBlur={() => keepFieldInView(null)}
            />
          </View>
          <TextField
            multiline
            label="Notes"
            placeholder="Kept with the photo, not stamped"
            limit={NOTES_LIMIT}
            value={edits.notes}
            onChange={(notes) => onChange({ notes })}
            onFocus={() => keepFieldInView(SPACE.md + titleHeight.current)}
            onBlur={() => keepFieldInView(null)}
          />
        </Card>
      </Section>
      <Section title="On the stamp">
        <FieldToggles {...stamp} />
      </Section>
      <Section title="Appearance">
        <Card>
          <StampChoice of="layout" {...stamp} />
          <StampChoice of="position" {...stamp} />
          <StampChoice of="textSize" {...stamp} />
          <ColorRow {...stamp} />
          {edits.settings.layout === "overlay" && <OpacityRow {...stamp} />}
        </Card>
      </Section>
      <Section title="Units and formats">
        <Card>
          <StampChoice of="coordFormat" {...stamp} />
          <StampChoice of="altitudeUnit" {...stamp} />
        </Card>
      </Section>
      <Section>
        <Card>
          <SwitchRow
            label="Also save to Photos"
            value={edits.saveToPhotos}
            onChange={(saveToPhotos) => onChange({ saveToPhotos })}
          />
        </Card>
      </Section>
    </ScrollView>
  );
}
