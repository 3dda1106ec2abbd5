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
