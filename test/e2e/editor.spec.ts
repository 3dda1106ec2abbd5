import { readFileSync } from "node:fs";

import sharp from "sharp";

import { crop, difference } from "../pixels";
import { expect, test } from "./app";

test.beforeEach(({ app }) => app.open());

test.describe(() => {
  test.use({ deviceScaleFactor: 2 });

  test("the output matches the preview, and Edit reopens with the same settings", async ({
    app,
  }) => {
    const choices = ["Top", "XL", "Yellow", "DMS", "Feet"];
    await app.shoot("شرخ 北墙 Щит 🧱");
    for (const choice of choices) await app.role("radio", choice).click();
    await app.role("slider", "Background opacity").click();
    await expect(app.text("50%")).toBeVisible();
    await app.settled();
    const preview = await app.preview.screenshot();
    await app.save();

    const output = await sharp((await app.download()).jpeg)
      .resize(780)
      .toBuffer();
    const bare = await sharp("dev/photos/trail.jpg").resize(780).toBuffer();
    const top = (image) => crop(image, { x: 0, y: 0, width: 780, height: 200 }).blur(2);
    expect(await difference(top(preview), top(output))).toBeLessThan(4);
    expect(await difference(top(bare), top(output))).toBeGreaterThan(20);

    await app.button("Edit").click();
    for (const choice of choices) await expect(app.role("radio", choice)).toBeChecked();
  });
});

test("a portrait preview and the field being typed in both stay in view in little room", async ({
  app,
  page,
}) => {
  await app.setPhoto(readFileSync("dev/photos/wall.jpg"));
  await app.shoot();
  await app.role("switch", "Also save to Photos").scrollIntoViewIfNeeded();
  await expect(app.preview).toBeInViewport({ ratio: 1 });

  await app.role("textbox", "Notes").click();
  // What a keyboard leaves of a small phone.
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(app.role("textbox", "Notes")).toBeInViewport({ ratio: 0.99 });
  await expect(app.preview).toBeInViewport({ ratio: 1 });
});

test("a title stops at 80 characters, and says so", async ({ app }) => {
  await app.shoot("W".repeat(100));
  await expect(app.role("textbox", "Title")).toHaveValue("W".repeat(80));
  await expect(app.text("Limit reached · 80/80")).toBeVisible();
});

test("Cancel asks only when a saved photo has changed", async ({ app }) => {
  await app.setSmallPhoto();
  await app.shoot("Gate");
  await app.save();
  await app.button("Edit").click();
  await app.button("Cancel").click();
  await app.button("Edit").click();
  await app.role("textbox", "Title").fill("Fence");
  await app.button("Cancel").click();
  await app.inSheet("Discard").click();
  await expect(app.role("heading", "Gate")).toBeVisible();
});

test("a tap opens the picture full screen, where a double tap zooms", async ({ app, page }) => {
  await app.shoot();
  await app.button("View full screen").click();
  await app.settled();
  await page.mouse.dblclick(195, 422, { delay: 30 });
  const photo = page.getByRole("dialog").locator("img").first();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(1000);
  await app.inSheet("Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();
});
