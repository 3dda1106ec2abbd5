import sharp from "sharp";

import { test } from "../e2e/app";
import { tour } from "../e2e/tour";

const FOR_README = {
  light: ["capture", "editor", "detail", "library", "map"],
  dark: ["capture", "detail", "library", "map", "settings"],
};
const [WIDTH, HEIGHT, GAP] = [780, 1688, 48];

test.use({ deviceScaleFactor: 2, timezoneId: "Europe/Madrid" });

for (const [colorScheme, chosen] of Object.entries(FOR_README)) {
  test(`every screen, ${colorScheme}`, async ({ app, page }) => {
    const pathOf = (name) => `dist/screenshots/${colorScheme}/${name}.png`;
    await page.emulateMedia({ colorScheme });
    await page.clock.setSystemTime(new Date("2027-01-07T13:57:00Z"));
    await tour(app, async (name) => void (await page.screenshot({ path: pathOf(name) })));
    await sideBySide(chosen.map(pathOf), `docs/screens-${colorScheme}.jpg`);
  });
}

async function sideBySide(paths, output) {
  const corners = Buffer.from(`<svg><rect width="${WIDTH}" height="${HEIGHT}" rx="40"/></svg>`);
  const layers = paths.map(async (path, index) => ({
    input: await sharp(path)
      .composite([{ input: corners, blend: "dest-in" }])
      .toBuffer(),
    left: GAP + index * (WIDTH + GAP),
    top: GAP,
  }));
  const size = { width: GAP + paths.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  const sheet = await sharp({ create: { ...size, channels: 3, background: "#8A8D94" } })
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
  await sharp(sheet).resize(2000).jpeg({ quality: 82, chromaSubsampling: "4:4:4" }).toFile(output);
}
