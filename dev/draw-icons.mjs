// Renders the app's icons from assets/mark.svg: `npm run icons`.
import { Buffer } from "node:buffer";
import { readFile } from "node:fs/promises";

import sharp from "sharp";

const mark = await readFile("assets/mark.svg", "utf8");

const tile = (radius) => `
  <linearGradient id="coral" x2="0" y2="1">
    <stop stop-color="#FF3B53"/><stop offset="1" stop-color="#D9233C"/>
  </linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#coral)"/>`;

const draw = (body) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`),
  );

// The App Store refuses an icon with an alpha channel.
await draw(tile(0) + mark)
  .removeAlpha()
  .toFile("assets/icon.png");
// Android may mask all but the middle 61% of an adaptive icon.
await draw(`<g transform="translate(174 174) scale(0.66)">${mark}</g>`).toFile(
  "assets/adaptive-icon.png",
);
await draw(tile(230) + mark)
  .resize(512)
  .toFile("assets/splash.png");
await draw(tile(230) + mark)
  .resize(64)
  .toFile("dev/public/favicon.png");
