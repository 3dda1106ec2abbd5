import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { countPhotos } from "@/lib/text";

export function UnsavedDraftNotice(): ReactNode {
  const drafts = useArchiveState((state) => state.drafts);
  const id = drafts[0]?.id;
  if (id === undefined) return null;

  const openEditor = (): void => router.navigate({ pathname: "/editor", params: { id } });
  return (
    <Section>
      <Notice
        icon="clock"
        title={`${countPhotos(drafts.length)} not saved yet`}
        body="Nothing is lost. Free up some space if you need to, then save."
        actions={[{ label: "Finish saving", onPress: openEditor }]}
      />
    </Section>
  );
}
