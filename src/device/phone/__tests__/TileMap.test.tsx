import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform, Text } from "react-native";

import { fromNativeRegion, toNativeRegion } from "../map-region";
import { usableTileMap } from "../TileMap";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.useFakeTimers();
beforeEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));
afterEach(() => jest.restoreAllMocks());

const pin = (key, count) => ({ key, label: key, count, lat: 1, lon: 2, selected: false });

const marker = (identifier) => screen.UNSAFE_getByProps({ identifier });

function show() {
  const { View } = usableTileMap("key");
  const props = {
    initialRegion: { lat: 1, lon: 2, latDelta: 2, lonDelta: 1 },
    pins: [pin("single", 1), pin("cluster", 3)],
    here: null,
    renderCluster: ({ count }) => <Text>{count}</Text>,
    onRegionSettled: jest.fn(),
    onPinPress: jest.fn(),
    onMapPress: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<View {...props} />);
  return {
    ...props,
    map: screen.root,
    update: (change) => screen.rerender(<View {...props} {...change} />),
  };
}

test("is never offered on Android without a Google key", () => {
  expect(usableTileMap(undefined)).toMatchObject({ hasTiles: true });
  jest.replaceProperty(Platform, "OS", "android");
  expect([usableTileMap(undefined), usableTileMap("")]).toEqual([null, null]);
});

test("shows plain pins, custom markers for clusters only, and no directions toolbar", () => {
  expect(show().map.props).toMatchObject({ toolbarEnabled: false, showsUserLocation: false });
  expect(marker("single")).toBeEmptyElement();
  expect(marker("cluster")).toHaveTextContent("3");
});

test("replaces all markers, and not the map, when the set changes", () => {
  const { map, pins, update } = show();
  const before = marker("single");
  update({ pins: [pin("new", 1), ...pins] });
  expect([marker("single") === before, screen.root === map]).toEqual([false, true]);
});

test("a press on a pin is not also a press on the map", () => {
  const { map, onPinPress, onMapPress } = show();
  fireEvent.press(marker("single"));
  fireEvent.press(map);
  expect([onPinPress.mock.calls, onMapPress.mock.calls]).toEqual([[["single"]], []]);
  jest.advanceTimersByTime(1000);
  fireEvent.press(map);
  expect(onMapPress).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 0],
])("with ready %s, it gives up %i times", (ready, times) => {
  const { map, onUnavailable } = show();
  if (ready) fireEvent(map, "mapReady");
  act(() => jest.advanceTimersByTime(60_000));
  expect(onUnavailable).toHaveBeenCalledTimes(times);
});

test("gives way while a screen reader is on", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const { onUnavailable } = show();
  await jest.advanceTimersByTimeAsync(0);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("reads Android's region across 180°, with its true centre", () => {
  jest.replaceProperty(Platform, "OS", "android");
  // Web-map tile edges: halfway between the equator and 66.5133° lies 40.9799°.
  const region = fromNativeRegion({
    latitude: 66.5133 / 2,
    latitudeDelta: 66.5133,
    longitude: 179,
    longitudeDelta: -320,
  });
  expect(region).toMatchObject({ lat: expect.closeTo(40.9799, 3), lonDelta: 40 });
});

test("never asks for a region that reaches past a pole", () => {
  const { latitude, latitudeDelta, longitudeDelta } = toNativeRegion({
    lat: 89,
    lon: 0,
    latDelta: 179,
    lonDelta: 360,
  });
  expect(latitude + latitudeDelta / 2).toBeLessThan(90);
  expect(longitudeDelta).toBeLessThan(360);
});
