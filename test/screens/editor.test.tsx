import { createMemoryPhone, SMALL_PHOTO } from "../memory-device";
import { press, renderApp, screen } from "./render-app";

test("the editor offers no stamp settings for a locked stamp", async () => {
  const phone = createMemoryPhone();
  phone.disk.documents.set("originals/orphan.jpg", SMALL_PHOTO);
  phone.disk.documents.set("stamped/orphan.00000001.jpg", SMALL_PHOTO);
  await renderApp(phone, "/photo/orphan");
  await press("Edit");

  expect(screen.getByText("This stamp can't be changed")).toBeOnTheScreen();
  expect(screen.queryByText("On the stamp")).toBeNull();
});

test.each([
  ["Increase opacity", "75%"],
  ["Decrease opacity", "65%"],
])("%s changes the default opacity to %s", async (buttonName, expectedText) => {
  await renderApp();
  await press("Take photo");
  await press(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
