import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";

import type { PermissionName, Permissions, PermissionStatus } from "@/device/permissions";
import { createRequiredContext } from "@/lib/required-context";

/** A status is null until the system has been asked for it. */
type Statuses = Record<PermissionName, PermissionStatus | null>;

export interface PermissionStore {
  statuses: StoreApi<Statuses>;
  refresh(): Promise<void>;
  /** Asks the user if need be, and resolves with whether the thing may be used. */
  ensure(name: PermissionName): Promise<boolean>;
}

export function isAllowed(status: PermissionStatus | null): boolean {
  return status === "granted" || status === "approximate";
}

export function createPermissionStore(permissions: Permissions): PermissionStore {
  const statuses = createStore<Statuses>(() => ({ camera: null, location: null, photos: null }));
  const askedThisRun = new Set<PermissionName>();
  const oneQuestionAtATime = new Mutex();

  async function check(name: PermissionName): Promise<PermissionStatus> {
    const status = await permissions.check(name);
    statuses.setState({ [name]: status });
    return status;
  }

  async function askIfNeeded(name: PermissionName): Promise<boolean> {
    const status = await check(name);
    if (isAllowed(status)) return true;
    // Android reports an expired "Only this time" as denied, so a denial is worth one question
    // per run. The system stays silent where the user really has said no for good.
    if (status === "denied" && askedThisRun.has(name)) return false;
    askedThisRun.add(name);
    const answer = await permissions.request(name);
    statuses.setState({ [name]: answer });
    return isAllowed(answer);
  }

  return {
    statuses,
    async refresh() {
      await Promise.all([check("camera"), check("location"), check("photos")]);
    },
    ensure: (name) => oneQuestionAtATime.runExclusive(() => askIfNeeded(name)),
  };
}

export const [PermissionsContext, usePermissionStore] =
  createRequiredContext<PermissionStore>("PermissionStore");
