import type { PropsWithChildren, ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { messageFor } from "@/lib/errors";

import { useArchiveState } from "../hooks/use-archive-state";
import { useArchive } from "../stores/archive";
import { loadLibrary } from "../usecases/load-library";

/** Shows its children once the library is open, so that one which is not never looks empty. */
export function LibraryGate({
  skeleton,
  children,
}: PropsWithChildren<{ skeleton?: ReactNode }>): ReactNode {
  const archive = useArchive();
  const status = useArchiveState((state) => state.status);
  if (status === "ready") return children;
  if (status === "loading") return skeleton;
  if (status === "newer-format") {
    return <EmptyState icon="download" title="Update Fixstamp" body={messageFor(status)} />;
  }
  return (
    <EmptyState
      icon="triangle-alert"
      title="The library didn't open"
      body={messageFor(status)}
      action={{ label: "Try again", onPress: () => void loadLibrary(archive) }}
    />
  );
}
