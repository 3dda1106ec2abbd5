import { expect, test } from "./app";

// Chromium allows one time zone override at a time, and this test sets its own.
test.use({ timezoneId: "" });

test("an edit made in another time zone keeps the time of the capture", async ({ app, page }) => {
  const devTools = await page.context().newCDPSession(page);
  const setTimeZone = (timezoneId) =>
    devTools.send("Emulation.setTimezoneOverride", { timezoneId });
  await page.clock.setFixedTime(new Date("2027-01-07T18:20:08Z"));
  await app.open();
  await app.setSmallPhoto();

  await setTimeZone("Asia/Kathmandu");
  await app.shoot("Stupa");
  await app.save();
  await setTimeZone("America/St_Johns");
  await app.button("Edit").click();
  await app.role("textbox", "Title").fill("Stupa steps");
  await app.save();
  await expect(app.stamped).toHaveAccessibleName(/steps.*Local 2027-01-08 00:05:08 \+05:45/);

  await app.button("Back").click();
  await app.shoot("Harbour");
  await expect(app.preview).toHaveAccessibleName(/Local 2027-01-07 14:50:08 -03:30/);
});
