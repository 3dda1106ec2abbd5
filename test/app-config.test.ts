import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import withNoIosBackup from "../plugins/with-no-ios-backup";

function introspect(mapsKey) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
    EXPO_PUBLIC_GOOGLE_MAPS_KEY: mapsKey,
  };
  const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const config = JSON.parse(execFileSync(process.execPath, args, { env }));
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { config, infoPlist, manifest } = introspect("");
const mapsKeyIn = ({ application }) =>
  application[0]["meta-data"].find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  )?.$["android:value"];

test("the app has its own name, ids, version and icons", () => {
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: "Fixstamp",
    CFBundleShortVersionString: expect.stringMatching(/^\d+\.\d+\.\d+$/),
  });
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    "app.fixstamp",
    "app.fixstamp",
  ]);
  expect([config.icon, config.android.adaptiveIcon.foregroundImage].map(existsSync)).toEqual([
    true,
    true,
  ]);
});

test("iOS asks for the camera, location in use and adding photos, and says why", () => {
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("stamps"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("where it was taken"),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining("stamped photo"),
    NSMotionUsageDescription: expect.stringContaining("does not use"),
  });
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test("Android keeps only the permissions that it needs", () => {
  const named = (removed) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  expect(named(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(named(true)).toEqual([
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "VIBRATE",
  ]);
});

test("the Google Maps key comes from the environment", () => {
  expect(mapsKeyIn(manifest)).toBeUndefined();
  expect(mapsKeyIn(introspect("key-for-this-test").manifest)).toBe("key-for-this-test");
});

test("the library is left out of cloud backup on both systems", async () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(config.plugins).toContain("./plugins/with-no-ios-backup.ts");

  const { mods } = withNoIosBackup({});
  const patch = async (contents) =>
    (await mods.ios.appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  const template = execFileSync("tar", [
    "-xzOf",
    "node_modules/expo/template.tgz",
    "package/ios/HelloWorld/AppDelegate.swift",
  ]);
  const patched = await patch(template.toString());
  expect(patched).toMatch(
    /didFinishLaunchingWithOptions.*documentDirectory.*isExcludedFromBackup = true/s,
  );
  expect(await patch(patched)).toBe(patched);
  await expect(patch("class AppDelegate {}")).rejects.toThrow("iCloud backups");
});
