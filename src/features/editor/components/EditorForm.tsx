import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { SPACE } from "@/constants/metrics";
import { NOTES_LIMIT, TITLE_LIMIT } from "@/features/records/lib/edits";
import { FieldToggles } from "@/features/stamp/components/FieldToggles";
import { StampChoice } from "@/features/stamp/components/StampChoice";

import type { Editing } from "../hooks/use-editing";
import { ColorRow } from "./ColorRow";
import { OpacityRow } from "./OpacityRow";
import { TextField } from "./TextField";

type Props = Pick<Editing, "edits" | "change" | "restyle">;

export function EditorForm({ edits, change, restyle }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const titleHeight = useRef(0);
  const typingAt = useRef<number | null>(null);
  const { settings } = edits;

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
              onChange={(title) => change({ title })}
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
            onChange={(notes) => change({ notes })}
            onFocus={() => keepFieldInView(SPACE.md + titleHeight.current)}
            onBlur={() => keepFieldInView(null)}
          />
        </Card>
      </Section>
      <Section title="On the stamp">
        <FieldToggles value={settings.fields} onChange={restyle} />
      </Section>
      <Section title="Appearance">
        <Card>
          <StampChoice of="layout" value={settings.layout} onChange={restyle} />
          <StampChoice of="position" value={settings.position} onChange={restyle} />
          <StampChoice of="textSize" value={settings.textSize} onChange={restyle} />
          <ColorRow value={settings.textColor} onChange={restyle} />
          {edits.settings.layout === "overlay" && (
            <OpacityRow value={settings.bgOpacity} onChange={restyle} />
          )}
        </Card>
      </Section>
      <Section title="Units and formats">
        <Card>
          <StampChoice of="coordFormat" value={settings.coordFormat} onChange={restyle} />
          <StampChoice of="altitudeUnit" value={settings.altitudeUnit} onChange={restyle} />
        </Card>
      </Section>
      <Section>
        <Card>
          <SwitchRow
            label="Also save to Photos"
            value={edits.saveToPhotos}
            onChange={(saveToPhotos) => change({ saveToPhotos })}
          />
        </Card>
      </Section>
    </ScrollView>
  );
}
