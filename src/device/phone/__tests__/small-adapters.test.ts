import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { openSettings } from "expo-linking";
import { Asset } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { Asset as BundledAsset } from "expo-asset";

import { clipboard } from "../clipboard";
import { graphics } from "../graphics";
import { photoLibrary, sharing } from "../sending";
import { system } from "../system";
import { thumbnails } from "../thumbnails";

jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-media-library", () => ({ Asset: { create: jest.fn() } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the clipboard reports text that it did not take", async () => {
  setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await clipboard.copy("18T WL 85632 11326");
  expect(setStringAsync).toHaveBeenCalledWith("18T WL 85632 11326");
  await expect(clipboard.copy("again")).rejects.toThrow("refused");
});

test("the photo library is handed the file, with no album", async () => {
  await photoLibrary.add("file:///a.jpg");
  expect(Asset.create.mock.calls).toEqual([["file:///a.jpg"]]);
});

test("the share sheet is told that the file is a JPEG", async () => {
  await sharing.share("file:///a.jpg");
  expect(shareAsync.mock.calls).toEqual([
    ["file:///a.jpg", { mimeType: "image/jpeg", UTI: "public.jpeg" }],
  ]);
});

test("a thumbnail releases both native objects, also when saving fails", async () => {
  const image = {
    saveAsync: jest.fn().mockResolvedValue({ uri: "file:///thumb.jpg" }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const make = () => thumbnails.make("file:///a.jpg", { width: 4, height: 3 });

  expect(await make()).toBe("file:///thumb.jpg");
  expect(context.resize).toHaveBeenCalledWith({ width: 4, height: 3 });
  image.saveAsync.mockRejectedValue(new Error("Disk full"));
  await expect(make()).rejects.toThrow("Disk full");
  expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([2, 2]);
});

test("a font is read from its local copy", async () => {
  const copy = new File(Paths.cache, "font.ttf");
  copy.write(new Uint8Array([0, 1, 0, 0]));
  BundledAsset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: copy.uri, uri: "raw_font" }),
  });
  expect([...(await graphics.readFont(7))]).toEqual([0, 1, 0, 0]);
});

test("the system opens settings, and a dialog does not count as the background", async () => {
  await system.openSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);

  const listener = jest.fn();
  system.onActiveChange(listener);
  for (const state of ["inactive", "background", "active"])
    AppState.addEventListener.mock.lastCall[1](state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
