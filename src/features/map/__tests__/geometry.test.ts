import * as fc from "fast-check";

import { indexClusters } from "../lib/clusters";
import { frame, openingView } from "../lib/framing";
import { graticule } from "../lib/graticule";
import { computeScaleBar } from "../lib/scale-bar";
import { projectionOf, shows, toRegion, toScreen, zoomAround } from "../lib/viewport";

const SIZE = { width: 390, height: 780 };
const MIDTOWN = { lat: 40.748433, lon: -73.985656 };
const FIJI = [
  { lat: -16.8, lon: 179.9 },
  { lat: -16.9, lon: -179.8 },
];

test("pins land where d3's Mercator draws the coast", () => {
  const view = { lat: -17, lon: 179, zoom: 6.3 };
  for (const place of FIJI) {
    const [x, y] = projectionOf(view, SIZE)([place.lon, place.lat]);
    expect(toScreen(place, view, SIZE)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  }
});

test("zooming keeps the place under the pointer", () => {
  const view = { lat: 40.7, lon: -74, zoom: 11 };
  const { x, y } = toScreen(MIDTOWN, view, SIZE);
  expect(toScreen(MIDTOWN, zoomAround(view, 1.7, { x, y }, SIZE), SIZE)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test("one pin is centred at street scale", () => {
  expect(frame([MIDTOWN], SIZE)).toEqual({
    lat: expect.closeTo(MIDTOWN.lat, 6),
    lon: expect.closeTo(MIDTOWN.lon, 6),
    zoom: 16,
  });
});

test("pins 0.3° apart across the antimeridian are framed in under 0.5° of longitude", () => {
  expect(toRegion(frame(FIJI, SIZE), SIZE).lonDelta).toBeLessThan(0.5);
});

test("pins on both sides of the antimeridian are both on screen", () => {
  const view = frame(FIJI, SIZE);
  expect(indexClusters(FIJI)(view, SIZE).filter((pin) => shows(view, pin, SIZE))).toHaveLength(2);
});

test("a framed pin does not overlap the control buttons", () => {
  const buttonsLeftEdge = 390 - 14 - 48;
  const pinRightEdge = toScreen(FIJI[1], frame(FIJI, SIZE), SIZE).x + 52 / 2;
  expect(pinRightEdge).toBeLessThan(buttonsLeftEdge);
});

test("the last region is kept only if it shows a pin", () => {
  const manhattan = { lat: 40.8, lon: -74, latDelta: 1.5, lonDelta: 1 };
  expect(openingView(manhattan, [MIDTOWN, ...FIJI], SIZE)).toMatchObject({ lat: 40.8, lon: -74 });
  expect(openingView(manhattan, FIJI, SIZE).lat).toBeCloseTo(-16.85);
});

test("wherever photos are, framing them leaves every one in a pin on screen", () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
  const places = fc.array(fc.record({ lat: degrees(89), lon: degrees(180) }), { minLength: 1 });
  const property = fc.property(places, (photos) => {
    const view = frame(photos, SIZE);
    const pins = indexClusters(photos)(view, SIZE).filter((pin) => shows(view, pin, SIZE));
    expect(pins.flatMap((pin) => pin.members())).toHaveLength(photos.length);
  });
  fc.assert(property, { seed: 180, numRuns: 300 });
});

test("photos at one spot never come apart, and those 200 m apart do", () => {
  const view = { ...MIDTOWN, zoom: 10 };
  const [spot] = indexClusters([MIDTOWN, { ...MIDTOWN }])({ ...view, zoom: 19 }, SIZE);
  expect([spot.count, spot.splitZoom()]).toEqual([2, null]);

  const street = indexClusters([MIDTOWN, { ...MIDTOWN, lat: MIDTOWN.lat + 0.0018 }]);
  expect(street({ ...view, zoom: street(view, SIZE)[0].splitZoom() }, SIZE)).toHaveLength(2);
});

test("the scale bar agrees with web maps' 2.389 m per point at zoom 16 on the equator", () => {
  expect(computeScaleBar({ lat: 0, lon: 0, zoom: 16 }, "m")).toEqual({
    label: "200 m",
    width: expect.closeTo(200 / 2.389, 1),
  });
  expect(computeScaleBar({ lat: 60, lon: 0, zoom: 12 }, "ft")).toEqual({
    label: "1 mi",
    width: expect.closeTo(1609.344 / (2.389 * 8), 1),
  });
});

test("grid labels run on across 180°", () => {
  const { meridians } = graticule({ lat: 0, lon: 180, zoom: 8 }, SIZE);
  expect(meridians.map(({ label }) => label)).toEqual(["179°", "-180°", "-179°"]);
});
