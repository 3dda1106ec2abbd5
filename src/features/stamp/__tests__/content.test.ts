import { makeStamp, NO_FIELDS } from "../../../../test/stamps";
import { stampContent } from "../lib/content";

const cellsOf = (options) =>
  Object.fromEntries(
    stampContent(makeStamp(options)).cells.map(({ label, value }) => [label, value]),
  );
const caveatOf = (options) => stampContent(makeStamp(options)).caveat;

test("the default stamp gives position, altitude, accuracy and both times", () => {
  expect(cellsOf()).toEqual({
    "Lat, lon": "40.748433, -73.985656",
    MGRS: "18T WL 85632 11326",
    "GPS altitude": "10 m",
    Accuracy: "±5 m",
    Local: "2027-01-07 14:32:08 -05:00",
    UTC: "2027-01-07 19:32:08Z",
  });
  expect(caveatOf()).toBeNull();
});

test.each([
  [
    "unknown values",
    { fix: { altitudeM: null, accuracyM: null } },
    { "GPS altitude": "n/a", Accuracy: "n/a" },
  ],
  ["a place below sea level", { fix: { altitudeM: -428.4 } }, { "GPS altitude": "-428 m" }],
  ["no minus zero", { fix: { altitudeM: -0.3 } }, { "GPS altitude": "0 m" }],
  [
    "0°/0°",
    { fix: { lat: 0, lon: 0 } },
    { "Lat, lon": "0.000000, 0.000000", MGRS: "31N AA 66021 00000" },
  ],
  ["accuracy rounded up", { fix: { accuracyM: 4.01 } }, { Accuracy: "±5 m" }],
  [
    "feet",
    { fix: { altitudeM: 100 }, altitudeUnit: "ft" },
    { "GPS altitude": "328 ft", Accuracy: "±17 ft" },
  ],
  ["DMS", { coordFormat: "DMS" }, { "Lat, lon": `40°44'54.36"N 73°59'08.36"W` }],
  [
    "degrees beyond 84°N",
    { fix: { lat: 84.5, lon: 10 }, coordFormat: "MGRS" },
    { "Lat, lon": "84.500000, 10.000000", MGRS: "n/a" },
  ],
  ["Nepal's time", { moment: { tzOffsetMin: 345 } }, { Local: "2027-01-08 01:17:08 +05:45" }],
  [
    "Newfoundland's time",
    { moment: { tzOffsetMin: -210 } },
    { Local: "2027-01-07 16:02:08 -03:30" },
  ],
])("prints %s", (_, options, expected) => {
  expect(cellsOf(options)).toMatchObject(expected);
});

test("the grid reference prints once when it is also the coordinate format", () => {
  const { cells } = stampContent(makeStamp({ coordFormat: "MGRS" }));
  expect(cells.map(({ label }) => label)).toEqual([
    "MGRS",
    "GPS altitude",
    "Accuracy",
    "Local",
    "UTC",
  ]);
});

test.each(["latlon", "mgrs", "altitude", "accuracy"])(
  "a doubtful fix is flagged while %s shows",
  (field) => {
    const fields = { ...NO_FIELDS, [field]: true };
    expect(caveatOf({ fields, ageMs: 42_000 })).toBe("Stale fix · 42 s old");
    expect(caveatOf({ fields, fix: { mocked: true } })).toBe("Mock location");
    expect(caveatOf({ fields, fix: null })).toBe("No location");
  },
);

test("without a fix, only the times remain", () => {
  expect(Object.keys(cellsOf({ fix: null }))).toEqual(["Local", "UTC"]);
});

test("a recovered photo claims no time", () => {
  const stamp = makeStamp({ fix: null });
  const { cells } = stampContent({ ...stamp, shot: { ...stamp.shot, recovered: true } });
  expect(cells).toEqual([{ label: "Time", value: "n/a" }]);
});
