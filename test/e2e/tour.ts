import { readFileSync } from "node:fs";

import { type App, expect } from "./app";

/** Walks through every screen and its notable states, and calls `visit` with the name of each. */
export async function tour(app: App, visit: (name: string) => Promise<void>) {
  const stop = async (name, sign) => {
    await expect(sign).toBeVisible();
    await app.page.mouse.move(0, 0);
    await app.settled();
    await visit(name);
  };

  await app.open("/library");
  await stop("library-empty", app.text("No photos yet"));
  await app.goTo("Map");
  await stop("map-empty", app.text("No located photos"));

  await app.open("/?samples");
  await app.standIn("setFix", { lat: 43.1615, lon: -4.8145, altitudeM: 1862, accuracyM: 5 });
  await stop("capture", app.text("Fix ±5 m"));
  await app.shoot("North trail washout");
  await app.role("textbox", "Title").blur();
  await stop("editor", app.preview);
  await app.role("switch", "Also save to Photos").scrollIntoViewIfNeeded();
  await stop("editor-controls", app.preview);
  await app.button("Cancel").click();
  await stop("editor-discard", app.inSheet("Discard"));
  await app.inSheet("Discard").click();

  await app.goTo("Library");
  await stop("library", app.card("Stream crossing"));
  await app.card("Stream crossing").click({ delay: 700 });
  await stop("library-menu", app.inSheet("Share"));
  await app.inSheet("Close").click();
  await app.role("textbox", "Search").fill("viaduct");
  await stop("library-no-matches", app.text("No matches"));
  await app.button("Clear").click();

  await app.goTo("Map");
  await app.button("Pin: North trail washout").click();
  await stop("map", app.button(/^Open North trail washout/));
  await app.button("Pin: 2 photos").click();
  await stop("map-spot", app.text("2 photos at this spot"));

  await app.goTo("Library");
  await app.card("North trail washout").click();
  await stop("detail", app.stamped);
  await app.button("View full screen").click();
  await stop("viewer", app.inSheet("Close"));
  await app.inSheet("Close").click();
  await app.text("In your photo library").scrollIntoViewIfNeeded();
  await stop("detail-facts", app.text("Notes"));
  await app.button("Show on Map").click();
  await app.standIn("setFix", { lat: 43.1632, lon: -4.8161, accuracyM: 30 });
  await app.button("Current location").click();
  await stop("map-close", app.button(/^Open North trail washout/));

  await app.goTo("Settings");
  await stop("settings", app.preview);
  await app.text(/left out of cloud backups/).scrollIntoViewIfNeeded();
  await stop("settings-about", app.text("Space used"));

  await app.goTo("Capture");
  await app.setPhoto(readFileSync("dev/photos/wall.jpg"));
  await app.standIn("setPermission", "location", "denied");
  await app.standIn("setFault", "diskFull", true);
  await stop("capture-warnings", app.text("Storage is almost full"));
  await app.shoot("North wall crack");
  await app.button("Save").click();
  await stop("editor-no-space", app.toast);
  await app.standIn("setFault", "diskFull", false);
  await app.standIn("setFault", "render", true);
  await app.button("Save").click();
  await stop("detail-failed", app.button("Retry render"));

  await app.open("/photo/gone");
  await stop("detail-gone", app.text("Photo not found"));
  await app.open("/");
  await app.standIn("setPermission", "camera", "denied");
  await stop("capture-refused", app.text("Camera access is off"));
}
