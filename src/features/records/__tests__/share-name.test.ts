import * as fc from "fast-check";

import { makeStamp } from "../../../../test/stamps";
import { shareName } from "../lib/share-name";

const NO_TIME = { localTime: false, utc: false };

test.each([
  [{}, "North-wall-crack_2027-01-07_143208.jpg"],
  [{ title: "../../Unit 4/B: <damp?>" }, "Unit-4-B-damp_2027-01-07_143208.jpg"],
  [{ title: "Трещина 北墙" }, "Трещина-北墙_2027-01-07_143208.jpg"],
  [{ title: "🧱 !!" }, "Fixstamp_2027-01-07_143208.jpg"],
  [{ fields: { title: false } }, "Fixstamp_2027-01-07_143208.jpg"],
  [{ fields: { localTime: false } }, "North-wall-crack_2027-01-07_193208Z.jpg"],
  [{ fields: NO_TIME }, "North-wall-crack.jpg"],
  [{ title: "con", fields: NO_TIME }, "con_.jpg"],
])("%j is shared as %s", (options, name) => {
  expect(shareName(makeStamp(options))).toBe(name);
});

test("any title gives a name that every file system accepts", () => {
  const titles = fc.oneof(
    fc.string({ unit: "binary", maxLength: 80 }),
    fc.string(),
    fc.constant("𠀀".repeat(80)),
  );
  const property = fc.property(titles, (title) => {
    const name = shareName(makeStamp({ title }));
    expect(name).toMatch(/^[^\s./\\:*?"<>|%#\p{C}-][^\s./\\:*?"<>|%#\p{C}]*\.jpg$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
