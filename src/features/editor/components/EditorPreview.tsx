import type { ReactNode } from "react";

import { LocalImage } from "@/components/LocalImage";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { ZoomablePicture } from "@/components/ZoomablePicture";
import { useDevice } from "@/device/device";
import type { Edits } from "@/features/records/lib/model";
import { originalPath } from "@/features/records/lib/paths";
import { StampPreview } from "@/features/stamp/components/StampPreview";
import { readAloud } from "@/features/stamp/lib/content";
import { messageFor } from "@/lib/errors";
import type { Size } from "@/lib/size";

import type { Subject } from "../lib/subject";

interface Props {
  subject: Subject;
  edits: Edits;
  box: Size;
}

export function EditorPreview({ subject, edits: { title, settings }, box }: Props): ReactNode {
  const { files } = useDevice();
  if (subject.stampLocked) {
    return (
      <Section>
        <Notice
          icon="lock"
          title="This stamp can't be changed"
          body="It is the only record left of this photo's place and time. A title and notes are kept in Fixstamp."
        />
      </Section>
    );
  }
  if (subject.width === 0) {
    const reason = messageFor(subject.renderError ?? "photo-damaged");
    return (
      <Section>
        <Notice
          icon="image-off"
          tone="accent"
          title="No preview"
          body={`${reason} Saving keeps the original and its fix.`}
        />
      </Section>
    );
  }

  const stamp = { shot: subject.shot, title, settings };
  return (
    <ZoomablePicture description={`Stamp preview. ${readAloud(stamp)}`} box={box}>
      {(room, zoomable) => (
        <StampPreview stamp={stamp} photo={subject} box={room} zoomable={zoomable}>
          <LocalImage uri={files.uri(originalPath(subject.id))} fullSize={zoomable} />
        </StampPreview>
      )}
    </ZoomablePicture>
  );
}
