import { readFileSync } from "node:fs";

import sharp from "sharp";

import { crop, difference, openReader } from "../pixels";
import { expect, test } from "./app";

const TRAIL = readFileSync("dev/photos/trail.jpg");

let reader;
test.beforeAll(async () => void (reader = await openReader()));
test.afterAll(() => reader.close());

/** Reads the strip along the bottom of an image, where a default stamp lies. */
async function readStamp(image) {
  const { width, height } = await sharp(image).metadata();
  const strip = {
    x: width * 0.02,
    y: height - width * 0.13,
    width: width * 0.745,
    height: width * 0.11,
  };
  return reader.read(crop(image, strip));
}

test.beforeEach(({ app }) => app.open());

test("1. Empty library", async ({ app }) => {
  await app.goTo("Library");
  await expect(app.text("No photos yet")).toBeVisible();
  await app.button("Capture").click();
  await expect(app.button("Take photo")).toBeEnabled();
});

test("2. Capture with a fix", async ({ app, page }) => {
  await expect(app.text("Fix ±5 m")).toBeVisible();
  await app.shoot("North wall crack");
  await app.save();
  await page.reload();
  for (const value of [
    "40.748433, -73.985656",
    `40°44'54.36"N 73°59'08.36"W`,
    "18T WL 85632 11326",
    "10 m / 33 ft",
    "±5 m / ±17 ft",
  ]) {
    await expect(app.text(value)).toBeVisible();
  }

  const { name, jpeg } = await app.download();
  expect(name).toMatch(/^North-wall-crack_\d{4}-\d\d-\d\d_\d{6}\.jpg$/);
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", width: 4000, height: 3000 });
  expect(await readStamp(jpeg)).toContain("18T WL 85632 11326");
});

test("3. Position is frozen", async ({ app }) => {
  await app.addPhoto("Before");
  await app.standIn("setFix", { lat: 40.757433, lon: -73.985656, altitudeM: 25, accuracyM: 8 });
  await expect(app.text("40.757433, -73.985656")).toBeVisible();
  await app.button("Last photo").click();
  await app.button("Edit").click();
  await app.role("textbox", "Title").fill("After");
  await app.save();

  await expect(app.role("heading", "After")).toBeVisible();
  await expect(app.text("40.748433, -73.985656")).toBeVisible();
  expect(await readStamp((await app.download()).jpeg)).toMatch(/After.*40\.748433, -73\.985656/s);
});

test("4. Location refused", async ({ app }) => {
  await app.standIn("setPermission", "location", "denied");
  await expect(app.text("Location access is off")).toBeVisible();
  await app.shoot("Cellar");
  await app.save();
  await expect(app.text("No location")).toBeVisible();
  expect(await app.records()).toMatchObject([{ locationStatus: "none", lat: null, lon: null }]);
  expect(await readStamp((await app.download()).jpeg)).toContain("No location");

  await app.button("Back").click();
  await app.goTo("Map");
  await expect(app.text("No located photos")).toBeVisible();
  await expect(app.button(/^Pin/)).toHaveCount(0);
});

test("5. Data bar layout", async ({ app }) => {
  await app.shoot();
  await app.role("radio", "Data bar").click();
  await app.save();
  const { jpeg } = await app.download();
  const { width, height } = await sharp(jpeg).metadata();
  expect(width).toBe(4000);
  expect(height).toBeGreaterThan(3000);

  for (let y = 0; y < 3000; y += 500) {
    const band = { x: 0, y, width, height: 500 };
    expect(await difference(crop(jpeg, band), crop(TRAIL, band))).toBeLessThan(2);
  }
  const bar = crop(jpeg, { x: 0, y: 3000, width, height: height - 3000 });
  expect(await reader.read(bar)).toContain("18T WL 85632 11326");
});

test.describe(() => {
  test.use({ deviceScaleFactor: 4 });

  test("6. Stamp field toggle", async ({ app }) => {
    const readPreview = async () => readStamp(await app.preview.screenshot());
    await app.shoot("Gate");
    await expect.poll(readPreview).toMatch(/Local.*UTC/s);
    await app.role("checkbox", "UTC").click();
    await app.settled();
    const text = await readPreview();
    expect(text).toContain("Local");
    expect(text).not.toContain("UTC");
  });
});

test("7. Copy MGRS", async ({ app, page }) => {
  await app.shoot();
  await app.save();
  await app.button("Copy MGRS").click();
  await expect(app.toast).toHaveText("Copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("18T WL 85632 11326");
});

test("8. Map pin", async ({ app }) => {
  await app.setSmallPhoto();
  await app.addPhoto("Pier", { lat: 40.7, lon: -74.02 });
  await app.addPhoto("Bridge", { lat: 40.76, lon: -73.95 });
  await app.addPhoto("Park", { lat: 40.8, lon: -73.97 });
  await app.goTo("Map");
  await expect(app.button(/^Pin/)).toHaveCount(3);
  await app.button("Pin: Bridge").click();
  await app.button(/^Open Bridge/).click();
  await expect(app.role("heading", "Bridge")).toBeVisible();
  await expect(app.text("40.760000, -73.950000")).toBeVisible();
});

test("9. Search", async ({ app }) => {
  await app.setSmallPhoto();
  await app.addPhoto("North wall crack");
  await app.addPhoto("Trailhead");
  await app.goTo("Library");
  await expect(app.card("Trailhead")).toBeVisible();
  await app.role("textbox", "Search").pressSequentially("wall");
  await expect(app.card("Trailhead")).toBeHidden();
  await expect(app.card("North wall crack")).toBeVisible();
});

test("10. Delete", async ({ app }) => {
  const photoFiles = async () =>
    (await app.standIn("listFiles")).filter((path) => path.endsWith(".jpg"));
  await app.shoot("Gate");
  await app.save();
  expect(await photoFiles()).toHaveLength(3);
  await app.button("Delete").click();
  await app.inSheet("Delete").click();
  await app.goTo("Library");
  await expect(app.text("No photos yet")).toBeVisible();
  expect(await photoFiles()).toEqual([]);
});

test("11. Offline", async ({ app, context }) => {
  await expect(app.button("Take photo")).toBeEnabled();
  await context.setOffline(true);
  await app.addPhoto("Ridge");
  await app.goTo("Map");
  await expect(app.button("Pin: Ridge")).toBeInViewport();
});

test("12. Altitude unit", async ({ app }) => {
  await app.goTo("Settings");
  await app.role("radio", "Feet").click();
  await app.goTo("Capture");
  await app.standIn("setFix", { lat: 40.748433, lon: -73.985656, altitudeM: 100, accuracyM: 5 });
  await app.shoot("Roof");
  await app.save();
  await expect(app.text("100 m / 328 ft")).toBeVisible();
  expect(await readStamp((await app.download()).jpeg)).toContain("328 ft");
});
