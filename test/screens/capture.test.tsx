import { router } from "expo-router";

import { createMemoryPhone } from "../memory-device";
import { act, addPhoto, fireEvent, press, renderApp, screen, wait } from "./render-app";

const originalsOn = ({ disk }) => disk.paths().filter((path) => path.startsWith("originals/"));

function slowCamera(phone) {
  const { takePhoto } = phone.camera;
  phone.camera.takePhoto = () =>
    new Promise((resolve) => setTimeout(resolve, 3000)).then(takePhoto);
}

test("a fix that moves while the camera is still working does not change the record", async () => {
  const phone = await renderApp();
  slowCamera(phone);
  const pressedAt = new Date().toISOString();
  await press("Take photo");
  act(() => phone.setFix({ lat: 41, lon: -74, altitudeM: 99, accuracyM: 30 }));
  await wait(3000);
  await press("Save");

  expect(screen.getByText("18T WL 85632 11326")).toBeOnTheScreen();
  expect(JSON.parse(phone.disk.documents.get("library.json")).records).toMatchObject([
    { lat: 40.748433, lon: -73.985656, altitudeM: 10, accuracyM: 5, createdAt: pressedAt },
  ]);
});

test("a double tap takes one photo, with a haptic", async () => {
  const phone = await renderApp();
  const shutter = screen.getByRole("button", { name: "Take photo" });
  act(() => [1, 2].forEach(() => fireEvent.press(shutter)));
  await wait();
  expect(originalsOn(phone)).toHaveLength(1);
  expect(phone.cues).toContain("shutter");
});

test("a photo still reaches the editor if the user switches tabs meanwhile", async () => {
  slowCamera(await renderApp());
  await press("Take photo");
  await press("Settings");
  await wait(3000);
  expect(screen.getByRole("heading", { name: "Stamp" })).toBeOnTheScreen();
});

test("a camera that never answers gives the shutter back", async () => {
  const phone = await renderApp();
  phone.camera.takePhoto = () => new Promise(() => undefined);
  await press("Take photo");
  await wait(30_000);
  expect(screen.getByText(/camera didn't take the photo/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("the camera is remounted after a capture times out", async () => {
  const phone = await renderApp();
  phone.camera.takePhoto = () => new Promise(() => undefined);
  await press("Take photo");
  await wait(30_000);
  expect(phone.cameraMountCount).toBe(2);
});

test("a camera that is not ready after 10 s is reported as failed", async () => {
  const phone = createMemoryPhone();
  phone.device.Viewfinder = function UnresponsiveViewfinder() {
    return null;
  };
  await renderApp(phone);
  await wait(9000);
  expect(screen.queryByText("The camera didn't start")).toBeNull();
  await wait(1000);
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

test("camera and location run only while Capture is in view", async () => {
  const phone = await renderApp();
  async function running() {
    const before = phone.device.location.getLatest();
    await wait(2000);
    const camera = screen.queryByText(/Camera running/, { includeHiddenElements: true });
    return [camera !== null, phone.device.location.getLatest() !== before];
  }
  expect(await running()).toEqual([true, true]);
  await act(async () => phone.setActive(false));
  expect(await running()).toEqual([false, false]);
  await act(async () => phone.setActive(true));
  expect(await running()).toEqual([true, true]);
  await press("Map");
  expect(await running()).toEqual([false, false]);
});

test("each permission is asked for where it is first needed", async () => {
  const { permissions } = await renderApp(createMemoryPhone(), "/library");
  const granted = () =>
    Object.keys(permissions.getState()).filter(
      (name) => permissions.getState()[name] === "granted",
    );
  expect(granted()).toEqual([]);
  await press("Capture");
  await addPhoto("Gate");
  expect(granted()).toEqual(["camera", "location"]);
  await press("Save to Photos");
  expect(granted()).toEqual(["camera", "location", "photos"]);
});

test("the flash and format buttons step through their choices", async () => {
  await renderApp();
  await press("Flash off");
  await press("Coordinate format DD");
  expect(screen.getByText("Camera running, flash auto")).toBeOnTheScreen();
  expect(screen.getByText(`40°44'54.36"N 73°59'08.36"W`)).toBeOnTheScreen();
});

test("the system's back asks before discarding", async () => {
  const phone = await renderApp();
  await press("Take photo");
  await act(async () => router.back());
  await press("Keep editing");
  expect(originalsOn(phone)).toHaveLength(1);

  await act(async () => router.back());
  await press("Discard");
  expect(phone.disk.paths()).toEqual([]);
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("nothing renders while Capture is in view", async () => {
  const phone = await renderApp();
  const stamped = () => phone.disk.paths().filter((path) => path.startsWith("stamped/"));
  await press("Take photo");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await wait(0);
  await press("Back");
  await wait(5000);
  expect(stamped()).toHaveLength(0);
  await press("Last photo");
  expect(stamped()).toHaveLength(1);
});
