import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { ConfirmButtons } from "@/components/ConfirmButtons";
import { goBack } from "@/components/go-back";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { themedStyles } from "@/components/theme";
import { useMeasuredSize } from "@/components/use-measured-size";
import { SPACE } from "@/constants/metrics";

import { useEditing } from "../hooks/use-editing";
import type { Subject } from "../lib/subject";
import { EditorForm } from "./EditorForm";
import { EditorPreview } from "./EditorPreview";

// Of the room between header and footer, which the keyboard shrinks.
const PREVIEW_SHARE = 0.46;

const QUESTIONS = {
  photo: {
    title: "Discard this photo?",
    body: "It isn't saved, and can't be brought back.",
  },
  changes: { title: "Discard your changes?", body: "The photo stays as it was last saved." },
};

export function Editor({ subject }: { subject: Subject }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { edits, change, restyle, save, keepForLater, askingToDiscard, discard, keepEditing } =
    useEditing(subject);
  const [room, onLayout] = useMeasuredSize();

  return (
    <Screen>
      <Header title="Stamp" leading={{ icon: "x", label: "Cancel", onPress: goBack }} />
      {/* The app draws edge to edge, so Android does not resize it for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={styles.fill} onLayout={onLayout}>
          {room && (
            <EditorPreview
              subject={subject}
              edits={edits}
              box={{ ...room, height: room.height * PREVIEW_SHARE }}
            />
          )}
          <EditorForm
            stampLocked={subject.stampLocked}
            edits={edits}
            change={change}
            restyle={restyle}
          />
        </View>
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>
          {keepForLater && (
            <View style={styles.button}>
              <Button label="Keep for later" kind="secondary" onPress={keepForLater} />
            </View>
          )}
          <View style={styles.button}>
            <Button label="Save" onPress={save.run} />
          </View>
        </View>
      </KeyboardAvoidingView>
      {askingToDiscard && (
        <Sheet {...QUESTIONS[subject.isNew ? "photo" : "changes"]} onClose={keepEditing}>
          <ConfirmButtons
            cancel={{ label: "Keep editing", onPress: keepEditing }}
            confirm={{ label: "Discard", onPress: discard.run }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  button: { flexGrow: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
