import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { useArchive } from "@/features/records/stores/archive";

export function RepairNotice(): ReactNode {
  const { store } = useArchive();
  const notice = useArchiveState((state) => state.repairNotice);
  if (!notice) return null;
  return (
    <Section>
      <Notice
        icon="info"
        title="Your library was repaired"
        body={notice}
        actions={[{ label: "Dismiss", onPress: () => store.setState({ repairNotice: null }) }]}
      />
    </Section>
  );
}
