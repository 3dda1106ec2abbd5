import type { ReactNode } from "react";

import { ConfirmButtons } from "@/components/ConfirmButtons";
import { useTask } from "@/components/use-task";

import { useArchive } from "../stores/archive";
import { deleteRecord } from "../usecases/delete-record";

export const DELETE_QUESTION = {
  title: "Delete this photo?",
  body: "Its original, stamp and notes go for good. Copies saved to Photos or already sent stay where they are.",
};

interface Props {
  id: string;
  onDeleted?(): void;
  onClose(): void;
}

/** The answers to `DELETE_QUESTION`, for a sheet. */
export function DeleteButtons({ id, onDeleted, onClose }: Props): ReactNode {
  const archive = useArchive();
  const deletion = useTask(async () => {
    await deleteRecord(archive, id).finally(onClose);
    archive.toasts.confirm("Photo deleted");
    onDeleted?.();
  });
  return (
    <ConfirmButtons
      cancel={{ label: "Cancel", onPress: onClose }}
      confirm={{ label: "Delete", onPress: deletion.run }}
      busy={deletion.busy}
    />
  );
}
