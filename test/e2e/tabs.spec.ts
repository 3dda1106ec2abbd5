import { expect, test } from "./app";

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [Math.round(x + width / 2), Math.round(y + height / 2)];
}

async function drag({ mouse }, [x, y], [dx, dy]) {
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + dx, y + dy, { steps: 20 });
  await mouse.up();
}

test("a long press shares or deletes", async ({ app }) => {
  await app.open("/library?samples");
  await app.card("Summit marker").click({ delay: 700 });
  expect((await app.download(app.inSheet("Share"))).name).toMatch(/^Summit-marker_/);

  await app.inSheet("Delete").click();
  await expect(app.text("Delete this photo?")).toBeVisible();
  await app.inSheet("Delete").click();
  await expect(app.toast).toHaveText("Photo deleted");
  await app.open("/library?samples");
  await expect(app.text("5 photos")).toBeVisible();
});

test("a double tap on the menu's Delete does not confirm the deletion", async ({ app }) => {
  await app.open("/library?samples");
  await app.card("Summit marker").click({ delay: 700 });
  await app.inSheet("Delete").dblclick({ delay: 75 });
  await app.settled();
  await expect(app.text("Delete this photo?")).toBeVisible();
  expect(await app.records()).toHaveLength(6);
});

test("the delete confirmation opens with focus on Cancel", async ({ app }) => {
  await app.open("/library?samples");
  await app.card("Summit marker").click();
  await app.button("Delete").click();
  await expect(app.inSheet("Cancel")).toBeFocused();
});

test("a drag at minimum zoom keeps the map at world scale", async ({ app, page }) => {
  await app.open("/map");
  await app.button("Zoom out").click();
  await app.button("Zoom out").click();
  await drag(page, [150, 150], [0, 400]);
  await app.settled();
  await expect(app.role("img", /^Scale/)).toHaveText("10,000 km");
});

test("the map follows the mouse, remembers where it was and fits all pins", async ({
  app,
  page,
}) => {
  await app.open("/map?samples");
  const pin = app.button("Pin: North trail washout");
  const scale = app.role("img", /^Scale/);
  const start = await centreOf(pin);
  await expect(scale).toHaveText("50 km");

  await drag(page, start, [60, 120]);
  await expect.poll(async () => (await centreOf(pin))[1] - start[1]).toBeGreaterThan(100);
  await expect(app.button(/^Open/)).toBeHidden();
  await page.mouse.wheel(0, -400);
  await expect(scale).toHaveText("10 km");
  await app.settled();
  const left = await centreOf(pin);

  await app.open("/map");
  await expect.poll(() => centreOf(pin)).toEqual(left);
  await app.button("Fit all pins").click();
  await expect.poll(() => centreOf(pin)).toEqual(start);

  await pin.click();
  await expect(app.button(/^Open North trail/)).toBeVisible();
  await page.mouse.click(100, 200);
  await expect(app.button(/^Open/)).toBeHidden();
});

test("Show on Map centres and selects the pin, each time", async ({ app }) => {
  await app.open("/library?samples");
  for (const title of ["Stream crossing", "Summit marker", "Summit marker"]) {
    await app.goTo("Library");
    await app.card(title).click();
    await app.button("Show on Map").click();
    await expect(app.button(new RegExp(`^Open ${title}`))).toBeVisible();
    expect((await centreOf(app.button(`Pin: ${title}`)))[0]).toBe(195);
    await app.button("Fit all pins").click();
    await app.button("Pin: North trail washout").click();
    await expect(app.button(/^Open North trail/)).toBeVisible();
  }
});

test("the map explains a refusal of location", async ({ app }) => {
  await app.open("/map");
  await app.standIn("setPermission", "location", "denied");
  await app.button("Current location").click();
  await expect(app.text("Location access is off")).toBeVisible();
  await expect(app.button("Open settings")).toBeVisible();
});

test("settings show in their preview, last, and start each new photo", async ({ app }) => {
  await app.open("/settings");
  await app.role("checkbox", "Accuracy").click();
  for (const choice of ["DMS", "UTC", "Data bar"]) await app.role("radio", choice).click();
  await app.role("switch", "Also save to Photos").click();
  await expect(app.preview).toHaveAccessibleName(/56°47'48.66"N.*1345 m\. UTC/);
  await app.standIn("setPermission", "photos", "denied");
  await expect(app.button("Photo library, Not allowed")).toBeVisible();
  await app.settled();

  await app.open();
  await app.shoot("Gate");
  await expect(app.preview).toHaveAccessibleName(/40°44'54.36"N.*10 m\. UTC/);
  await expect(app.role("radio", "Data bar")).toBeChecked();
  expect((await app.download(app.button("Save"))).name).toMatch(/^Gate_.*Z\.jpg$/);
});

test("the theme follows the system live", async ({ app, page }) => {
  await app.open("/library");
  await expect(app.role("heading", "Library")).toHaveCSS("color", "rgb(23, 23, 25)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app.role("heading", "Library")).toHaveCSS("color", "rgb(244, 245, 247)");
});

test("10,000 records scroll, search and pan with under 200 cards or pins mounted", async ({
  app,
  page,
}) => {
  await app.open("/library");
  await app.standIn("seedLibrary", 10_000);
  await expect(app.text("10,000 photos")).toBeVisible();
  await app.card("Boundary stone 1").hover();
  await page.mouse.wheel(0, 600_000);
  await expect(app.card(".* \\d{4}").first()).toBeVisible();
  expect(await app.card(".*").count()).toBeLessThan(200);
  await app.role("textbox", "Search").fill("pylon 9999");
  await expect(app.card("Pylon 9999")).toBeInViewport();

  await app.goTo("Map");
  const pins = app.button(/^Pin/);
  for (let level = 0; level < 6; level++) {
    await app.settled();
    const before = await centreOf(pins.first());
    await drag(page, [200, 500], [-45, -70]);
    await expect.poll(() => centreOf(pins.first())).not.toEqual(before);
    expect(await pins.count()).toBeLessThan(200);
    await app.button("Zoom in").click();
  }
});
