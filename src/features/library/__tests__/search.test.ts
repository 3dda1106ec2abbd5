import { search } from "../lib/search";

const RECORDS = [
  {
    title: "North wall crack",
    notes: "Tenant's side,\n3 mm (approx.)",
    mgrs: "18T WL 85632 11326",
  },
  { title: "Café Łódź", notes: "Große Straße, Ærø, œuvre", mgrs: null },
  { title: "Trailhead", notes: "Тропа ΟΔΌΣ 北墙", mgrs: "30T UN 52489 80347" },
];

test.each([
  ["wall", [0]],
  ["  WALL\u00a0 crack ", [0]],
  ["tenant’s side, 3", [0]],
  ["18twl856", [0]],
  ["wl 8563 2113", [0]],
  ["cafe lodz", [1]],
  ["cafe\u0301", [1]],
  ["strasse", [1]],
  ["aero", [1]],
  ["oeuvre", [1]],
  ["тропа οδος", [2]],
  ["北墙", [2]],
  ["(approx.)", [0]],
  [".*", []],
  ["[", []],
  ["null", []],
  ["crack tenant", []],
  ["northwall", []],
  ["   ", [0, 1, 2]],
])("%j finds records %j", (query, found) => {
  expect(search(RECORDS, query)).toEqual(found.map((index) => RECORDS[index]));
});
