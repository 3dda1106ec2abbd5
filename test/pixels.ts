import path from "node:path";

import sharp from "sharp";
import { createWorker, PSM } from "tesseract.js";

export function plainPhoto(width, height, background = "#6B8E9B") {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function crop(image, { x, y, width, height }) {
  return sharp(image).extract({
    left: Math.floor(x),
    top: Math.floor(y),
    width: Math.floor(width),
    height: Math.floor(height),
  });
}

/** The mean difference between two sharp images of one size, from 0 to 255. */
export async function difference(...images) {
  const [first, second] = await Promise.all(
    images.map((image) => image.removeAlpha().toColourspace("srgb").raw().toBuffer()),
  );
  if (first.length !== second.length) throw new Error("The images differ in size.");
  let sum = 0;
  for (let at = 0; at < first.length; at++)
    sum += first[at] > second[at] ? first[at] - second[at] : second[at] - first[at];
  return sum / first.length;
}

/** Tesseract, with its model read from disk. It knows nothing of what a stamp should say. */
export async function openReader() {
  const langPath = path.resolve("node_modules/@tesseract.js-data/eng/4.0.0_best_int");
  const worker = await createWorker("eng", undefined, { langPath, cacheMethod: "none" });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
  return {
    close: () => worker.terminate(),
    /** Reads light text on a dark ground. */
    async read(image) {
      const enlarged = await image.resize(2400).removeAlpha().greyscale().png().toBuffer();
      const inked = await sharp(enlarged).threshold(150).negate().png().toBuffer();
      return (await worker.recognize(inked)).data.text;
    },
  };
}
