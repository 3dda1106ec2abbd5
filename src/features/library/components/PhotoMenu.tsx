import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { DELETE_QUESTION, DeleteButtons } from "@/features/records/components/DeleteButtons";
import { useShare } from "@/features/records/hooks/use-share";
import { titleOf } from "@/features/records/lib/captions";
import type { PhotoRecord } from "@/features/records/lib/model";

interface Props {
  record: PhotoRecord;
  caption: string;
  onClose(): void;
}

/** One sheet throughout, because iOS cannot present anything while another is being dismissed. */
export function PhotoMenu({ record, caption, onClose }: Props): ReactNode {
  // Only a failure closes it. iOS can report a share as over while its own sheet is still open on
  // top of this one, and closing then freezes the app.
  const share = useShare(record.id, onClose);
  const [deleting, setDeleting] = useState(false);
  return deleting ? (
    <Sheet {...DELETE_QUESTION} onClose={onClose}>
      <DeleteButtons id={record.id} onClose={onClose} />
    </Sheet>
  ) : (
    <Sheet title={titleOf(record)} body={caption} onClose={onClose}>
      <Button label="Share" icon="share" busy={share.busy} onPress={share.run} />
      <Button label="Delete" icon="trash" kind="secondary" onPress={() => setDeleting(true)} />
      <Button label="Close" kind="secondary" onPress={onClose} />
    </Sheet>
  );
}
