import { readdirSync, readFileSync } from "node:fs";

import { createMemoryDisk } from "../../../../test/memory-disk";
import { launch } from "../../../../test/run-archive";
import { stampOf } from "../lib/library-index";

const FOLDER = "test/fixtures/library-v1";

test("a version 1 library opens whole", async () => {
  const stored = new Map(
    readdirSync(FOLDER, { recursive: true })
      .filter((path) => path.includes("."))
      .map((path) => [path.replaceAll("\\", "/"), readFileSync(`${FOLDER}/${path}`)]),
  );
  const run = await launch(createMemoryDisk(new Map(stored)));

  expect(run.toasts).toEqual([]);
  expect(run.state()).toMatchObject({
    status: "ready",
    records: [
      { title: "Cellar", locationStatus: "none", lat: null, renderState: "pending" },
      {
        title: "Перевал 🧭",
        locationStatus: "stale",
        fixAgeMs: 42_000,
        altitudeM: null,
        tzOffsetMin: 345,
        renderState: "rendered",
      },
      {
        title: "North wall crack",
        notes: "3 mm wide\nat the sill",
        createdAt: "2027-01-04T19:32:08.600Z",
        lat: 40.748433,
        lon: -73.985656,
        mgrs: "18T WL 85632 11326",
        altitudeM: 10,
        accuracyM: 5,
        exportedToLibrary: true,
        renderState: "rendered",
      },
    ],
    drafts: [{ edits: { title: "Half typed" }, shot: { lat: 40.748433 }, width: 320 }],
    prefs: {
      stamp: { textSize: "L", coordFormat: "MGRS" },
      timeMode: "utc",
      autoSaveToLibrary: true,
      lastMapRegion: { lat: 40.7, lon: -74 },
    },
  });
  const { stampSettings, records } = run.state();
  expect(stampOf(stampSettings, records[1]).settings).toMatchObject({
    layout: "bar",
    altitudeUnit: "ft",
    fields: { utc: false },
  });

  const photos = [...stored].filter(([path]) => path.endsWith(".jpg"));
  expect(photos.filter(([path, bytes]) => run.disk.documents.get(path) === bytes)).toHaveLength(8);
});
