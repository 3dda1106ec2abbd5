import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

import { haptics } from "../haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

afterEach(() => jest.clearAllMocks());

test("the shutter plays a medium impact on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");
  haptics.play("shutter");
  expect(impactAsync).toHaveBeenCalledWith("medium");
});

test("the shutter uses view feedback instead of the vibrator on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");
  haptics.play("shutter");
  expect(performAndroidHapticsAsync).toHaveBeenCalledWith("long-press");
  expect(impactAsync).not.toHaveBeenCalled();
});

test("a rejection from expo-haptics is handled", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const rejection = Promise.reject(new Error("HapticsNotSupportedException"));
  const catchSpy = jest.spyOn(rejection, "catch");
  performAndroidHapticsAsync.mockReturnValueOnce(rejection);
  haptics.play("success");
  await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});
