import { readFile } from "node:fs/promises";

import { test as base, expect, type Page } from "@playwright/test";

/** Drives the web build as a user would: by role and name. */
export class App {
  constructor(readonly page: Page) {}

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role("button", name);
  }

  text(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":visible:not([aria-hidden=true] *)"));
  }

  inSheet(name) {
    return this.page.getByRole("dialog").getByRole("button", { name, exact: true });
  }

  card(title) {
    return this.button(new RegExp(`^${title}, `));
  }

  get toast() {
    return this.page.getByRole("alert");
  }

  get preview() {
    return this.role("img", /^Stamp preview/);
  }

  get stamped() {
    return this.role("img", /^Stamped photo/);
  }

  async open(path = "/") {
    await this.page.goto(path);
    await this.page.waitForFunction(() => "standIns" in window, null, { timeout: 90_000 });
  }

  /** Calls one of `window.standIns`. */
  standIn(name, ...args) {
    return this.page.evaluate(([name, args]) => window.standIns[name](...args), [name, args]);
  }

  setPhoto(jpeg) {
    return this.standIn("setPhoto", jpeg.toString("base64"));
  }

  /** For tests that are not about pixels, where 12 MP would only cost time. */
  async setSmallPhoto() {
    await this.setPhoto(await readFile("test/fixtures/small.jpg"));
  }

  async records() {
    const index = Buffer.from(await this.standIn("readFile", "library.json"), "base64");
    return JSON.parse(index.toString()).records;
  }

  goTo(tab) {
    return this.role("tab", tab).click();
  }

  async shoot(title?) {
    await this.button("Take photo").click();
    await expect(this.role("heading", "Stamp")).toBeVisible();
    if (title) await this.role("textbox", "Title").fill(title);
  }

  async save() {
    await this.button("Save").click();
    await expect(this.stamped).toBeVisible({ timeout: 60_000 });
  }

  /** From Capture, through the editor and Detail, back to Capture. */
  async addPhoto(title, fix?) {
    if (fix) await this.standIn("setFix", { altitudeM: 10, accuracyM: 5, ...fix });
    await this.shoot(title);
    await this.save();
    await this.button("Back").click();
  }

  async download(button = this.button("Share")) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), button.click()]);
    return { name: download.suggestedFilename(), jpeg: await readFile(await download.path()) };
  }

  /** Resolves once every picture has loaded and nothing is fading in. */
  async settled() {
    await this.page.evaluate(async () => {
      const frame = () => new Promise(requestAnimationFrame);
      for (let calm = 0; calm < 15; await frame()) {
        const loading = [...document.images].some(
          (image) => !image.complete && image.checkVisibility(),
        );
        const moving = document
          .getAnimations()
          .some((each) => each.effect.getTiming().iterations === 1);
        calm = loading || moving ? 0 : calm + 1;
      }
    });
  }
}

/** Every test also proves that the console shows no error and that no request leaves localhost. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.stack));
    page.on("console", (message) => message.type() === "error" && complaints.push(message.text()));
    page.on("request", (request) => {
      if (!/^(data:|(blob:)?http:\/\/localhost:)/.test(request.url()))
        complaints.push(request.url());
    });
    await provide(new App(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
