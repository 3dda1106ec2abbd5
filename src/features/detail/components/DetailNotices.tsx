import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { useTask } from "@/components/use-task";
import { fixCaveat } from "@/features/fix/lib/frozen-fix";
import type { PhotoRecord } from "@/features/records/lib/model";
import { useArchive } from "@/features/records/stores/archive";
import { retryRender } from "@/features/records/usecases/edit-record";
import { shareOriginal } from "@/features/records/usecases/send-photo";
import { messageFor } from "@/lib/errors";

export function DetailNotices({ record }: { record: PhotoRecord }): ReactNode {
  const archive = useArchive();
  const retry = useTask(() => retryRender(archive, record.id));
  const share = useTask(() => shareOriginal(archive, record));
  const caveat = fixCaveat(record);
  return (
    <>
      {record.renderState === "failed" && (
        <Section>
          <Notice
            icon="triangle-alert"
            tone="accent"
            title="Render failed"
            body={messageFor(record.renderError ?? "render-failed")}
            actions={[
              { label: "Retry render", onPress: retry.run },
              { label: "Send original", onPress: share.run },
            ]}
          />
        </Section>
      )}
      {caveat && (
        <Section>
          <Notice
            icon={record.locationStatus === "stale" ? "clock" : "map-pin-off"}
            title={caveat}
            body={explainCaveat(record)}
          />
        </Section>
      )}
    </>
  );
}

function explainCaveat({ stampLocked, recovered, mocked, locationStatus }: PhotoRecord): string {
  if (stampLocked)
    return "This photo was found without its record. Its stamp was kept, and may still show its place and time.";
  if (recovered)
    return "This photo was found without its record, so its place and time are unknown.";
  if (mocked) return "Another app supplied this position. It did not come from satellites.";
  if (locationStatus === "stale")
    return "This was the last known position. The phone may have moved since.";
  return "The phone had no position when this photo was taken.";
}
