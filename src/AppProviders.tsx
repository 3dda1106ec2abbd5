import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { ThemedPaper } from "@/components/ThemedPaper";
import { type Device, DeviceContext } from "@/device/device";
import { createFixTracker, FixTrackerContext } from "@/features/fix/stores/fix-tracker";
import {
  createPermissionStore,
  PermissionsContext,
} from "@/features/permissions/stores/permission-store";
import { ArchiveContext, createArchive } from "@/features/records/stores/archive";
import { startArchive } from "@/features/records/usecases/start-archive";
import { createStamper, StamperContext } from "@/features/stamp/stamper";
import { createToasts, ToastsContext } from "@/lib/toasts";

interface Services {
  archive: ReturnType<typeof createArchive>;
  permissions: ReturnType<typeof createPermissionStore>;
  fixTracker: ReturnType<typeof createFixTracker>;
}

// Android can rebuild the screen while JavaScript lives on. The files must keep a single writer.
const running = new WeakMap<Device, Promise<Services>>();

async function startServices(device: Device): Promise<Services> {
  const toasts = createToasts();
  const permissions = createPermissionStore(device.permissions);
  const archive = createArchive(device, createStamper(device.graphics), toasts);
  // The user may be coming back from system settings.
  device.system.onActiveChange((active) => {
    if (active) permissions.refresh().catch(toasts.report);
  });
  await startArchive(archive);
  return { archive, permissions, fixTracker: createFixTracker(device, permissions) };
}

/** Builds the stores from a device. Its children appear as soon as a photo can be taken. */
export function AppProviders({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactNode {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    const started = running.get(device) ?? startServices(device);
    running.set(device, started);
    void started.then(setServices);
  }, [device]);

  if (!services) return null;
  const { archive, permissions, fixTracker } = services;
  return (
    <DeviceContext value={device}>
      <ToastsContext value={archive.toasts}>
        <PermissionsContext value={permissions}>
          <FixTrackerContext value={fixTracker}>
            <StamperContext value={archive.stamper}>
              <ArchiveContext value={archive}>
                <ThemedPaper>{children}</ThemedPaper>
              </ArchiveContext>
            </StamperContext>
          </FixTrackerContext>
        </PermissionsContext>
      </ToastsContext>
    </DeviceContext>
  );
}
