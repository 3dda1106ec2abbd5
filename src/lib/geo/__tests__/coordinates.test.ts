import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { formatDecimal, formatDms, formatPosition, toMgrs } from "..";

const cells = (line) =>
  [...line.matchAll(/"((?:[^"]|"")*)"|[^,]+/g)].map(([bare, quoted]) =>
    quoted === undefined ? bare : quoted.replaceAll('""', '"'),
  );

const rows = readFileSync("test/fixtures/coordinates.csv", "utf8")
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(cells)
  .map(([name, lat, lon, mgrs, dd, dms]) => ({ name, lat: +lat, lon: +lon, mgrs, dd, dms }));

test("every reference point matches in all three formats", () => {
  expect(rows).toHaveLength(1242);
  const ours = rows.map((row) => ({
    ...row,
    mgrs: toMgrs(row),
    dd: formatDecimal(row),
    dms: formatDms(row),
  }));
  expect(ours).toEqual(rows);
});

test("a position that rounds to zero has no minus sign and no southern letter", () => {
  const position = { lat: -0.0000001, lon: -0 };
  expect(formatDecimal(position)).toBe("0.000000, 0.000000");
  expect(formatDms(position)).toBe(`0°00'00.00"N 0°00'00.00"E`);
});

test("MGRS gives way to decimal degrees beyond 84°N", () => {
  expect(formatPosition({ lat: 85, lon: 10 }, "MGRS")).toBe("85.000000, 10.000000");
});

test("DMS never shows 60, and reads back to within half of its last digit", () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (lat) => {
      const [, d, m, s, side] = formatDms({ lat, lon: 0 }).match(/^(\d+)°(\d\d)'([\d.]{5})"(.)/);
      expect(Math.max(+m, +s)).toBeLessThan(60);
      const read = (+d + m / 60 + s / 3600) * (side === "S" ? -1 : 1);
      expect(Math.abs(read - lat) * 3600).toBeLessThanOrEqual(0.005001);
    }),
    { seed: 1, numRuns: 500 },
  );
});
