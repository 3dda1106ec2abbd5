import { act, addPhoto, press, renderApp, screen, wait } from "./render-app";

const DOOR_POSITION = { lat: 40, lon: -74 };
const BARN_POSITION = { lat: 44, lon: -74 };

async function addPhotoAt(phone, title, position) {
  act(() => phone.setFix(position));
  await addPhoto(title);
}

test("the region from Show on Map is restored on return from Detail", async () => {
  const phone = await renderApp();
  await addPhotoAt(phone, "Barn", BARN_POSITION);
  await press("Back");
  await addPhotoAt(phone, "Door", DOOR_POSITION);
  await press("Show on Map");
  await press(/^Open Door/);
  await press("Back");

  expect(screen.getByRole("button", { name: "Pin: Door" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Pin: Barn" })).toBeNull();
});

test("the map does not recentre when a lost fix returns", async () => {
  const phone = await renderApp();
  await addPhotoAt(phone, "Barn", BARN_POSITION);
  await press("Show on Map");
  act(() => phone.setFix(DOOR_POSITION));
  await press("Current location");
  await press("Fit all pins");

  phone.setFix(null);
  await wait(12_000);
  act(() => phone.setFix(DOOR_POSITION));
  await wait(2000);

  expect(screen.getByRole("button", { name: "Pin: Barn" })).toBeOnTheScreen();
});
