import * as Location from "expo-location";
import { Platform } from "react-native";

import { createLocationSource } from "../location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location/src/Location.types").LocationAccuracy,
  watchPositionAsync: jest.fn(),
  hasServicesEnabledAsync: async () => false,
}));

const turn = () => new Promise((resolve) => setTimeout(resolve));

async function subscribe() {
  const [remove, onSample, onError] = [jest.fn(), jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const source = createLocationSource();
  const stop = source.subscribe(onSample, onError);
  await turn();
  const [options, deliver, fail] = Location.watchPositionAsync.mock.lastCall;
  function read(coords, rest) {
    const usual = { latitude: 1, longitude: 2, altitude: 30, accuracy: 4, altitudeAccuracy: 6 };
    deliver({ coords: { ...usual, ...coords }, timestamp: 1000.6, ...rest });
    return source.getLatest();
  }
  return { source, options, read, fail, stop, remove, onSample, onError };
}

afterEach(() => jest.restoreAllMocks());

test("asks for the best fix every second, moving or not, and shows no dialog", async () => {
  expect((await subscribe()).options).toEqual({
    accuracy: 6,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [
    "ios",
    {},
    {
      lat: 1,
      lon: 2,
      altitudeM: 30,
      accuracyM: 4,
      altitudeDatum: "sea-level",
      timestamp: 1001,
      mocked: false,
    },
  ],
  ["ios", { altitudeAccuracy: -1 }, { altitudeM: null, altitudeAccuracyM: null }],
  ["ios", { altitude: 0 }, { altitudeM: 0 }],
  ["android", { altitude: 0, altitudeAccuracy: 0 }, { altitudeM: null }],
  [
    "android",
    { altitude: -12, altitudeAccuracy: 0 },
    { altitudeM: -12, altitudeAccuracyM: null, altitudeDatum: "ellipsoid" },
  ],
  ["android", { accuracy: 0 }, { accuracyM: null }],
])("on %s, reads %j as %j", async (system, coords, sample) => {
  jest.replaceProperty(Platform, "OS", system);
  expect((await subscribe()).read(coords)).toMatchObject(sample);
});

test("drops an invalid position and marks a mocked one", async () => {
  const { read, onSample } = await subscribe();
  expect(read({ accuracy: -1 })).toBeNull();
  expect(read({}, { mocked: true }).mocked).toBe(true);
  expect(onSample).toHaveBeenCalledTimes(1);
});

test("reports a watch that fails at its start or later, and services that are off", async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error("Not authorized"));
  const { fail, onError, source } = await subscribe();
  await turn();
  fail("Location unknown");
  expect(onError).toHaveBeenCalledTimes(2);
  expect(await source.isEnabled()).toBe(false);
});

test("a stopped watch delivers nothing, and is removed only once the next has started", async () => {
  const { source, stop, read, remove } = await subscribe();
  let finishStarting;
  Location.watchPositionAsync.mockReturnValueOnce(
    new Promise((resolve) => (finishStarting = resolve)),
  );
  source.subscribe(jest.fn(), jest.fn());
  stop();
  await turn();
  expect([read(), remove.mock.calls.length]).toEqual([null, 0]);
  finishStarting();
  await turn();
  expect(remove).toHaveBeenCalledTimes(1);
});
