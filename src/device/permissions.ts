export type PermissionName = "camera" | "location" | "photos";

/** Only location can be "approximate": allowed, but blurred by the system. */
export type PermissionStatus = "granted" | "approximate" | "denied" | "undetermined";

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's question, if the system is still willing to ask it. */
  request(name: PermissionName): Promise<PermissionStatus>;
}
