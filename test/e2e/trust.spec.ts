import { load } from "exifreader";

import { expect, test } from "./app";

const exifOf = ({ jpeg }) => load(jpeg, { expanded: true });

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date("2027-01-07T19:32:00Z") });
  await app.open();
  await app.setSmallPhoto();
  await expect(app.text("Fix ±5 m")).toBeVisible();
});

test("with Lat/lon and MGRS off, the shared file holds no position anywhere", async ({ app }) => {
  await app.shoot("Gate");
  await app.save();
  expect(exifOf(await app.download()).gps.Latitude).toBeCloseTo(40.748433, 6);

  await app.button("Edit").click();
  await app.role("checkbox", "Lat/lon").click();
  await app.role("checkbox", "MGRS").click();
  await app.button("Save").click();
  const shared = await app.download();
  expect(Object.keys(exifOf(shared)).sort()).toEqual(["exif", "file", "icc"]);
  expect(JSON.stringify(exifOf(shared)) + shared.name).not.toMatch(/GPS|40\.7|73\.9|85632/);
  expect(shared.jpeg.toString("latin1")).not.toMatch(/40\.748|73\.985|85632|WGS-84/);
  await expect(app.stamped).not.toHaveAccessibleName(/Lat|MGRS/);
});

test("a stale fix is flagged wherever its position goes", async ({ app, page }) => {
  const caveat = /Stale fix · \d\d s old/;
  await app.standIn("setFix", null);
  await page.clock.fastForward(42_000);
  await expect(app.text("No satellite signal")).toBeVisible();
  await expect(app.text(caveat)).toBeVisible();

  await app.shoot("Tunnel");
  await app.save();
  await expect(app.stamped).toHaveAccessibleName(caveat);
  await expect(app.text(caveat)).toBeVisible();
  expect(exifOf(await app.download()).gps).toBeUndefined();
  await app.button("Show on Map").click();
  await expect(app.button(/^Open Tunnel/)).toContainText(caveat);
  await app.goTo("Library");
  await expect(app.card("Tunnel")).toContainText("Stale fix");
});

test("a mocked fix is flagged, and its unknown values are not zeros", async ({ app }) => {
  await app.standIn("setFix", { lat: 1, lon: 2, mocked: true });
  await app.shoot();
  await app.save();
  await expect(app.text("Mock location")).toBeVisible();
  await expect(app.stamped).toHaveAccessibleName(/Mock location.*altitude n\/a. Accuracy n\/a/);
});

test("approximate and switched-off location each get a remedy, and capture goes on", async ({
  app,
}) => {
  await app.standIn("setPermission", "location", "approximate");
  await expect(app.text("Turn on precise location for Fixstamp.")).toBeVisible();
  await app.standIn("setLocationEnabled", false);
  await expect(app.text("Turn on location services for this phone.")).toBeVisible();
  await expect(app.text("No fix")).toBeVisible();
  await expect(app.button("Take photo")).toBeEnabled();
});

test("a draft and its title survive a restart", async ({ app }) => {
  await app.shoot("Half typed");
  await expect.poll(() => app.standIn("listFiles")).toContainEqual(expect.stringMatching(/\.bak$/));
  await app.open();
  await app.standIn("setFix", { lat: 1, lon: 2 });
  await expect(app.role("textbox", "Title")).toHaveValue("Half typed");
  await app.save();
  await expect(app.text("18T WL 85632 11326")).toBeVisible();
});
