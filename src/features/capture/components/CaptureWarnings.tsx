import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/Notice";
import { SPACE } from "@/constants/metrics";
import { FixProblemNotice } from "@/features/fix/components/FixProblemNotice";
import type { FixProblem } from "@/features/fix/lib/fix-status";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { messageFor } from "@/lib/errors";

import { useLowSpace } from "../hooks/use-low-space";

export function CaptureWarnings({ problem }: { problem: FixProblem | null }): ReactNode {
  const lowSpace = useLowSpace();
  const newerFormat = useArchiveState((state) => state.status === "newer-format");
  return (
    <View style={{ gap: SPACE.sm }}>
      {newerFormat && (
        <Notice
          icon="download"
          tone="accent"
          title="Update Fixstamp"
          body={messageFor("newer-format")}
        />
      )}
      {problem && <FixProblemNotice problem={problem} />}
      {lowSpace && (
        <Notice
          icon="hard-drive"
          title="Storage is almost full"
          body="Free up space, or new photos may not save."
        />
      )}
    </View>
  );
}
