import { readFileSync } from "node:fs";

import { App, expect, test } from "./app";

test.describe(() => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.setSmallPhoto();
    await expect(app.button("Take photo")).toBeEnabled();
  });

  test("a refused camera is explained, and works on return from settings", async ({
    app,
    page,
  }) => {
    await app.standIn("setPermission", "camera", "denied");
    await expect(app.text("Camera access is off")).toBeVisible();
    await expect(app.button("Take photo")).toBeDisabled();
    page.once("dialog", (settings) => settings.accept());
    await app.button("Open settings").click();
    await expect(app.button("Take photo")).toBeEnabled();
  });

  test("a failing camera says so, leaves no file and can be tried again", async ({ app }) => {
    await app.standIn("setFault", "camera", true);
    await app.button("Take photo").click();
    await expect(app.toast).toContainText("camera didn't take the photo");
    expect(await app.standIn("listFiles")).toEqual([]);

    await app.goTo("Library");
    await app.goTo("Capture");
    await expect(app.text("The camera didn't start")).toBeVisible();
    await app.standIn("setFault", "camera", false);
    await app.button("Try again").click();
    await expect(app.button("Take photo")).toBeEnabled();
  });

  test("with the photo library refused, the photo stays in the app", async ({ app }) => {
    await app.standIn("setPermission", "photos", "denied");
    await app.shoot();
    await app.role("switch", "Also save to Photos").click();
    await app.save();
    await expect(app.toast).toContainText("Access to Photos is off");

    await app.standIn("setPermission", "photos", "granted");
    await app.download(app.button("Save to Photos"));
    await expect(app.toast).toHaveText("Saved to Photos");
  });

  test("low space warns before the shutter, and the draft waits while room is made", async ({
    app,
  }) => {
    await app.standIn("setFault", "diskFull", true);
    await expect(app.text("Storage is almost full")).toBeVisible();
    await app.shoot("Gate");
    await app.button("Save").click();
    await expect(app.toast).toContainText("Not enough free space");

    await app.button("Keep for later").click();
    await expect(app.role("heading", "Library")).toBeVisible();
    await app.standIn("setFault", "diskFull", false);
    await app.goTo("Capture");
    await app.save();
    await expect(app.role("heading", "Gate")).toBeVisible();
  });

  test("a failed write keeps the editor open and leaves no temporary file", async ({ app }) => {
    await app.shoot("Gate");
    await app.standIn("setFault", "write", true);
    await app.button("Save").click();
    await expect(app.toast).toContainText("Couldn't write");
    expect((await app.standIn("listFiles")).join()).not.toMatch(/\.tmp|library/);

    await app.standIn("setFault", "write", false);
    await app.save();
    expect(await app.records()).toMatchObject([{ title: "Gate" }]);
  });

  test("a failed render is badged and can be retried", async ({ app }) => {
    await app.standIn("setFault", "render", true);
    await app.shoot("Gate");
    await app.button("Save").click();
    await expect(app.toast).toContainText("Couldn't draw the stamp");
    await expect(app.button("Share")).toBeDisabled();

    await app.open("/library");
    await expect(app.card("Gate")).toContainText("Render failed");
    await app.card("Gate").click();
    await app.button("Retry render").click();
    await expect(app.stamped).toBeVisible();
  });

  test("a truncated photo is refused, and its original can still be sent", async ({ app }) => {
    const half = readFileSync("dev/photos/ridge.jpg").subarray(0, 100_000);
    await app.setPhoto(half);
    await app.shoot();
    await expect(app.text(/incomplete or damaged/)).toBeVisible();
    await app.button("Save").click();
    expect((await app.download(app.button("Send original"))).jpeg.equals(half)).toBe(true);
  });

  for (const [link, words] of [
    ["/photo/gone", "Photo not found"],
    ["/editor?id=gone", "Photo not found"],
    ["/nowhere", "Nothing here"],
  ]) {
    test(`the dead link ${link} leads on to the Library`, async ({ app }) => {
      await app.open(link);
      await expect(app.text(words)).toBeVisible();
      await app.button("Open Library").click();
      await expect(app.text("No photos yet")).toBeVisible();
    });
  }
});

// Without the `app` fixture, which would fail on the error that React logs.
test("a screen that crashes offers a way back, with nothing lost", async ({ page }) => {
  const app = new App(page);
  await app.open();
  await app.shoot("Gate");
  await app.settled();
  const mend = await page.evaluateHandle(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, { normalize: null });
    return () => void Object.assign(String.prototype, { normalize });
  });
  await page.keyboard.type("s");
  await page.waitForFunction(() => document.body.innerText.includes("Something went wrong"));
  await mend.evaluate((undo) => undo());
  await app.button("Try again").click();
  await expect(app.role("textbox", "Title")).toHaveValue("Gate");
});
