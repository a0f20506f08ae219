import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { THEMES } from "@/constants/theme";
import { NativeMapView } from "@/lib/native/map/native-map-view";
import {
  mapCommands,
  redrawMarker,
} from "@/tests/support/fake-react-native-maps";
import {
  BONDI,
  createCameraFixture,
  createLineFixture,
  renderMapView,
  TOWN_HALL,
} from "@/tests/support/map-fixtures";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));
jest.mock("react-native-maps", () =>
  jest.requireActual("@/tests/support/fake-react-native-maps"),
);

const IS_IOS = Platform.OS === "ios";
const BONDI_LAT_LNG = { latitude: BONDI.lat, longitude: BONDI.lon };

const getMap = () => screen.getByTestId("native-map");
const getPolylineProps = () =>
  screen.queryAllByTestId("polyline").map(({ props }) => props);

function renderReadyMap(props) {
  const updateProps = renderMapView(NativeMapView, props);
  fireEvent(getMap(), "mapReady");
  return updateProps;
}

async function finishGesture(camera) {
  mapCommands.getCamera.mockResolvedValue(camera);
  await act(async () => getMap().props.onRegionChangeComplete());
}

function refocusScreen(updateProps) {
  for (const isFocused of [false, true]) {
    useIsFocused.mockReturnValue(isFocused);
    updateProps();
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
  useReducedMotion.mockReturnValue(false);
});

describe("lifecycle", () => {
  test("mounts no map before the first layout", () => {
    renderMapView(NativeMapView, { size: null });

    expect(screen.queryByTestId("native-map")).toBeNull();
  });

  test("covers the map until it is ready", () => {
    renderMapView(NativeMapView);
    expect(screen.getByTestId("map-cover")).toBeOnTheScreen();

    fireEvent(getMap(), "mapReady");

    expect(screen.queryByTestId("map-cover")).toBeNull();
  });

  test("creates a new map on Android only when the screen regains focus", () => {
    const updateProps = renderReadyMap();
    const firstMap = getMap();

    refocusScreen(updateProps);

    expect(getMap() === firstMap).toBe(IS_IOS);
  });

  test("creates a new map on Android only when the theme changes", () => {
    const updateProps = renderReadyMap();
    const firstMap = getMap();

    updateProps({ theme: THEMES.dark });

    expect(getMap().props.userInterfaceStyle).toBe("dark");
    expect(getMap() === firstMap).toBe(IS_IOS);
  });

  test("starts a new map where the rider left the previous one", async () => {
    const pannedCamera = { center: BONDI_LAT_LNG, zoom: 12, heading: 0 };
    const updateProps = renderReadyMap({ camera: null });
    await finishGesture(pannedCamera);

    refocusScreen(updateProps);

    expect(getMap().props.initialCamera).toEqual(pannedCamera);
  });
});

describe("camera", () => {
  test("expresses a span of 800 m as both a zoom and an altitude", () => {
    renderMapView(NativeMapView);

    const { zoom, altitude } = getMap().props.initialCamera;
    expect(zoom).toBeCloseTo(15.99, 2);
    expect(altitude).toBeCloseTo(2986, 0);
  });

  test("sends no command before the map is ready", () => {
    const updateProps = renderMapView(NativeMapView);

    updateProps({ camera: createCameraFixture({ center: BONDI }) });

    expect(mapCommands.setCamera).not.toHaveBeenCalled();
    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  });

  test("sets the latest camera when the map becomes ready", () => {
    const updateProps = renderMapView(NativeMapView);
    updateProps({ camera: createCameraFixture({ center: BONDI }) });

    fireEvent(getMap(), "mapReady");

    expect(mapCommands.setCamera.mock.calls).toMatchObject([
      [{ center: BONDI_LAT_LNG }],
    ]);
  });

  test("animates to a new camera", () => {
    const updateProps = renderReadyMap();

    updateProps({
      camera: createCameraFixture({ center: BONDI, headingDegrees: 90 }),
    });

    expect(mapCommands.animateCamera.mock.lastCall[0]).toMatchObject({
      center: BONDI_LAT_LNG,
      heading: 90,
    });
  });

  test("does not animate when motion is reduced", () => {
    useReducedMotion.mockReturnValue(true);
    const updateProps = renderReadyMap();

    updateProps({ camera: createCameraFixture({ center: BONDI }) });

    expect(mapCommands.setCamera).toHaveBeenCalledTimes(2);
  });

  test("sets the camera again, without animation, when the padding changes", () => {
    const updateProps = renderReadyMap();

    updateProps({ padding: { top: 100, bottom: 400 } });

    expect(mapCommands.setCamera).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["a null camera", { camera: null }],
    ["an equal padding", { padding: { top: 100, bottom: 300 } }],
  ])("does not move for %s", (_name, changes) => {
    const updateProps = renderReadyMap();

    updateProps(changes);

    expect(mapCommands.setCamera).toHaveBeenCalledTimes(1);
    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  });

  test.each([
    [0, false],
    [90, true],
  ])("at heading %d sets rotateEnabled to %s", (headingDegrees, expected) => {
    renderReadyMap({ camera: createCameraFixture({ headingDegrees }) });

    expect(getMap().props.rotateEnabled).toBe(expected);
  });
});

describe("padding", () => {
  test("is not set before the map is ready", () => {
    renderMapView(NativeMapView);

    expect(getMap().props.mapPadding).toBeUndefined();
  });

  test("excludes the safe area on iOS only", () => {
    renderReadyMap();

    fireEvent(getMap(), "insetsChange", {
      nativeEvent: { insets: { top: 47, bottom: 0 } },
    });

    expect(getMap().props.mapPadding).toEqual({
      top: IS_IOS ? 53 : 100,
      bottom: 300,
      left: 0,
      right: 0,
    });
  });
});

describe("lines", () => {
  const [route, casing, track] = ["route", "casing", "track"].map((id) =>
    createLineFixture(id),
  );

  test("omits a line with one point", () => {
    renderReadyMap({ lines: [{ ...track, points: [BONDI] }] });

    expect(getPolylineProps()).toEqual([]);
  });

  test("does not resend the coordinates of an unchanged line", () => {
    const updateProps = renderReadyMap({ lines: [route, track] });
    const [{ coordinates }] = getPolylineProps();

    updateProps({ lines: [{ ...route }, createLineFixture("track")] });

    expect(getPolylineProps()[0].coordinates).toBe(coordinates);
  });

  test("updates the lines above a changed line on iOS only", () => {
    const updateProps = renderReadyMap({ lines: [route, casing, track] });
    const previousProps = getPolylineProps();

    updateProps({ lines: [route, { ...casing, width: 9 }, track] });

    const changeFlags = getPolylineProps().map(
      (props, index) =>
        JSON.stringify(props) !== JSON.stringify(previousProps[index]),
    );
    expect(changeFlags).toEqual([false, true, IS_IOS]);
  });

  test("adds native children only after the existing ones", () => {
    const updateProps = renderReadyMap({ lines: [track] });
    const previousChildren = screen.getAllByTestId(/^(marker|polyline)/);

    updateProps({
      lines: [route, track],
      markers: [{ kind: "start", point: BONDI }],
    });

    const children = screen.getAllByTestId(/^(marker|polyline)/);
    expect(children.map((child) => previousChildren.indexOf(child))).toEqual([
      0, 1, 2, 3, -1,
    ]);
    expect(children.map(({ props }) => props.zIndex)).toEqual([0, 1, 2, 3, 4]);
  });

  test("makes only a line with onPress tappable", () => {
    renderReadyMap({ lines: [{ ...route, onPress: jest.fn() }, track] });

    expect(getPolylineProps().map(({ tappable }) => tappable)).toEqual([
      true,
      false,
    ]);
  });

  test("calls a line's latest onPress", () => {
    const onPress = jest.fn();
    const updateProps = renderReadyMap({
      lines: [{ ...route, onPress: jest.fn() }],
    });
    updateProps({ lines: [{ ...route, onPress }] });

    fireEvent.press(screen.getByTestId("polyline"));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe("markers", () => {
  const position = { kind: "position", point: TOWN_HALL, headingDegrees: 100 };
  const getArrowRotation = () =>
    screen.getByTestId("artwork-position").props.rotationDegrees;

  test("shows only the given kinds", () => {
    renderReadyMap({ markers: [{ kind: "destination", point: BONDI }] });

    expect(screen.getByTestId("marker-destination").props).toMatchObject({
      coordinate: BONDI_LAT_LNG,
      opacity: 1,
    });
    expect(screen.getByTestId("marker-start").props.opacity).toBe(0);
  });

  test("rotates the arrow relative to the camera's heading", () => {
    renderReadyMap({
      markers: [position],
      camera: createCameraFixture({ headingDegrees: 90 }),
    });

    expect(getArrowRotation()).toBe(10);
  });

  test("rotates the arrow relative to a heading that the rider set", async () => {
    renderReadyMap({ markers: [position], camera: null });

    await finishGesture({ center: BONDI_LAT_LNG, heading: 30 });

    expect(getArrowRotation()).toBe(70);
  });

  test("redraws a marker whose heading changed", () => {
    const updateProps = renderReadyMap({ markers: [position] });
    redrawMarker.mockClear();

    updateProps({ markers: [{ ...position, headingDegrees: 120 }] });

    expect(redrawMarker.mock.calls).toEqual([["position"]]);
  });
});

describe("gestures", () => {
  const panEvents = IS_IOS
    ? [
        ["panDrag", []],
        ["doublePress", []],
        ["touchStart", [{ nativeEvent: { touches: [{}, {}] } }]],
      ]
    : [["regionChangeStart", [{}, { isGesture: true }]]];

  test.each(panEvents)("calls onPan for %s", (eventName, eventArguments) => {
    const onPan = jest.fn();
    renderReadyMap({ onPan });

    fireEvent(getMap(), eventName, ...eventArguments);

    expect(onPan).toHaveBeenCalledTimes(1);
  });

  test("does not call onPan for a camera change or a single touch", () => {
    const onPan = jest.fn();
    renderReadyMap({ onPan });

    fireEvent(getMap(), "regionChangeStart", {}, { isGesture: false });
    fireEvent(getMap(), "touchStart", { nativeEvent: { touches: [{}] } });

    expect(onPan).not.toHaveBeenCalled();
  });

  test("reports the location of a long press", () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });

    fireEvent(getMap(), "longPress", {
      nativeEvent: { coordinate: BONDI_LAT_LNG },
    });

    expect(onLongPress).toHaveBeenCalledWith(BONDI);
  });
});
