import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

import { goBack } from "@/components/go-back";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { DELETE_QUESTION, DeleteButtons } from "@/features/records/components/DeleteButtons";
import { PhotoGone } from "@/features/records/components/PhotoGone";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { findRecord, stampOf } from "@/features/records/lib/library-index";

import { DetailBody } from "./DetailBody";

export function DetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useArchiveState((state) => findRecord(state, id));
  const stampSettings = useArchiveState((state) => state.stampSettings);
  const stamp = useMemo(() => record && stampOf(stampSettings, record), [stampSettings, record]);
  const [deletion, setDeletion] = useState<"unasked" | "asking" | "answered">("unasked");

  // A photo that the user has just deleted is not reported missing on the way out.
  if (!record && deletion === "unasked") return <PhotoGone />;
  return (
    <Screen>
      <Header
        title="Photo"
        leading={{ icon: "chevron-left", label: "Back", onPress: goBack }}
        trailing={{ icon: "trash", label: "Delete", onPress: () => setDeletion("asking") }}
      />
      {record && stamp && <DetailBody record={record} stamp={stamp} />}
      {deletion === "asking" && (
        <Sheet {...DELETE_QUESTION} onClose={() => setDeletion("answered")}>
          <DeleteButtons id={id} onDeleted={goBack} onClose={() => setDeletion("answered")} />
        </Sheet>
      )}
    </Screen>
  );
}
