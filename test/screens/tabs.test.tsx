import { useEffect } from "react";

import { createMemoryPhone } from "../memory-device";
import { act, addPhoto, fireEvent, press, renderApp, screen, wait } from "./render-app";

test("a screen reader reaches a card's Share and Delete without a long press", async () => {
  const phone = await renderApp();
  await addPhoto("Gate");
  await press("Back");
  await press("Library");
  const card = screen.getByRole("button", { name: /^Gate, Today/ });
  const [{ name: actionName, label }] = card.props.accessibilityActions;
  expect(label).toBe("Share or delete");

  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName } });
  expect(screen.getByRole("button", { name: "Delete" })).toBeOnTheScreen();
  await press("Share");
  expect(phone.shared).toMatchObject([{ name: expect.stringMatching(/^Gate_/) }]);
});

test("a cluster opens up until each photo at one spot can be reached", async () => {
  const phone = await renderApp();
  for (const [title, lat] of [
    ["Door", 40],
    ["Window", 40],
    ["Shed", 40.002],
    ["Far barn", 44],
  ]) {
    act(() => phone.setFix({ lat, lon: -74 }));
    await addPhoto(title);
    await press("Back");
  }
  await press("Map");
  await press("Pin: 3 photos");
  expect(screen.getByRole("button", { name: "Pin: Shed" })).toBeOnTheScreen();
  await press("Pin: 2 photos");
  await press(/^Open Door/);
  expect(screen.getByRole("heading", { name: "Door" })).toBeOnTheScreen();
  await press("Back");
  await press(/^Open Window/);
  expect(screen.getByRole("heading", { name: "Window" })).toBeOnTheScreen();
});

test("when the base map never gets ready, the pins show on the tile-free map", async () => {
  const phone = createMemoryPhone();
  phone.device.map.View = function NeverReady({ onUnavailable }) {
    useEffect(() => onUnavailable());
    return null;
  };
  await renderApp(phone);
  await addPhoto("Gate");
  await press("Show on Map");
  expect(screen.getByText("1 photo · no base map")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pin: Gate", expanded: true })).toBeOnTheScreen();
});

test("the map asks for location when its button is pressed, and drops a position gone stale", async () => {
  const phone = await renderApp(createMemoryPhone(), "/map");
  expect(phone.permissions.getState().location).toBe("undetermined");
  await press("Current location");
  expect(screen.getByText("Here: 40.748433, -73.985656")).toBeOnTheScreen();
  phone.setFix(null);
  await wait(12_000);
  expect(screen.queryByText(/^Here/)).toBeNull();
});

test("a double tap on Save to Photos exports one copy", async () => {
  const phone = await renderApp();
  await addPhoto("Gate");
  await press("Save to Photos");
  await press("Save to Photos");
  expect(phone.exported).toHaveLength(1);
});

test("the Library links to a draft that was kept for later", async () => {
  const phone = await renderApp();
  phone.disk.free = 0;
  await addPhoto("Gate");
  await press("Keep for later");
  expect(screen.getByText("1 photo not saved yet")).toBeOnTheScreen();

  await press("Finish saving");
  expect(screen.getByDisplayValue("Gate")).toBeOnTheScreen();
});

test("the Library heading shows the match count and the total during a search", async () => {
  await renderApp();
  await addPhoto("Gate");
  await press("Back");
  await press("Library");
  fireEvent.changeText(screen.getByPlaceholderText("Search title, notes or MGRS"), "fence");
  await wait();
  expect(screen.getByText("0 of 1 photo")).toBeOnTheScreen();
});

test("a failed copy says so", async () => {
  const phone = await renderApp();
  phone.device.clipboard.copy = () => Promise.reject(new Error("Denied"));
  await addPhoto("Gate");
  await press("Copy DMS");
  expect(screen.getByText("Couldn't copy. Try again.")).toBeOnTheScreen();
});

test("a library from a newer version is explained, and never shown as empty", async () => {
  const phone = createMemoryPhone();
  phone.disk.documents.set("library.json", Buffer.from('{"version":2}'));
  await renderApp(phone);
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  await press("Library");
  expect(screen.getByText("Update Fixstamp")).toBeOnTheScreen();
  expect(screen.queryByText("No photos yet")).toBeNull();
});
