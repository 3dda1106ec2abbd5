import { createPermissionStore } from "../stores/permission-store";

function createMockPermissions(status) {
  return { check: async () => status, request: jest.fn(async () => status) };
}

test("a denied permission is requested once per app run", async () => {
  const permissions = createMockPermissions("denied");
  const store = createPermissionStore(permissions);
  await store.ensure("location");
  await store.ensure("location");
  expect(permissions.request).toHaveBeenCalledTimes(1);
});

test.each(["granted", "approximate"])(
  "a permission with status %s is not requested",
  async (status) => {
    const permissions = createMockPermissions(status);
    await createPermissionStore(permissions).ensure("location");
    expect(permissions.request).not.toHaveBeenCalled();
  },
);
