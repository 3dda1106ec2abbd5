import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { SPACE } from "@/constants/metrics";
import { NOTES_LIMIT, TITLE_LIMIT } from "@/features/records/lib/edits";

import type { Editing } from "../hooks/use-editing";
import { StampSettingsForm } from "./StampSettingsForm";
import { TextField } from "./TextField";

interface Props extends Pick<Editing, "edits" | "change" | "restyle"> {
  stampLocked: boolean;
}

export function EditorForm({ stampLocked, edits, change, restyle }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const titleHeight = useRef(0);
  const typingAt = useRef<number | null>(null);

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
      {!stampLocked && <StampSettingsForm settings={edits.settings} onChange={restyle} />}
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
