import { type ReactNode, useLayoutEffect } from "react";

import { useArchive } from "@/features/records/stores/archive";
import { Root } from "@/Root";

import { Panel } from "./panel/Panel";
import { seedLibrary } from "./samples/seed-library";
import type { Controls, StandIns } from "./stand-ins";

declare global {
  interface Window {
    standIns: Controls & { seedLibrary(count: number): Promise<void> };
  }
}

export function Workbench(standIns: StandIns): ReactNode {
  return (
    <>
      <Root device={standIns.device}>
        <PublishControls {...standIns} />
      </Root>
      <Panel controls={standIns.controls} />
    </>
  );
}

function PublishControls({ controls, disk }: StandIns): null {
  const archive = useArchive();
  useLayoutEffect(() => {
    window.standIns = { ...controls, seedLibrary: (count) => seedLibrary(archive, disk, count) };
  }, [archive, controls, disk]);
  return null;
}
