import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as MediaLibrary from "expo-media-library";
import { Platform } from "react-native";

import { permissions } from "../permissions";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-location", () => ({ requestForegroundPermissionsAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks().restoreAllMocks());

test("checking asks the user nothing", async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  expect(await permissions.check("camera")).toBe("undetermined");
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ status: "granted", ios: { accuracy: "full" } }, "granted"],
  [{ status: "granted", ios: { accuracy: "reduced" } }, "approximate"],
  [{ status: "granted", android: { accuracy: "coarse" } }, "approximate"],
  [{ status: "denied", ios: { accuracy: "reduced" } }, "denied"],
])("location answered with %j is %s", async (answer, status) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await permissions.request("location")).toBe(status);
});

test.each([
  ["ios", "18.0", "denied", [[true]]],
  ["android", 29, "denied", [[true]]],
  ["android", 30, "granted", []],
])(
  "%s %s asks for write-only photo access only if it needs to",
  async (system, version, status, calls) => {
    jest.replaceProperty(Platform, "OS", system);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ status: "denied" });
    expect(await permissions.request("photos")).toBe(status);
    expect(MediaLibrary.requestPermissionsAsync.mock.calls).toEqual(calls);
  },
);
