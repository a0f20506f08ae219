import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { calculateDistanceMeters, offsetByMeters } from "@/lib/geo/coordinates";
import { SvgMapView } from "@/lib/native/map/svg-map-view";
import {
  createCameraFixture,
  createLineFixture,
  renderMapView,
  TOWN_HALL,
} from "@/tests/support/map-fixtures";

/** At the fixture's 2 m a point, this is 50 points right of the padded area's centre, (200, 300). */
const START = offsetByMeters(TOWN_HALL, 100, 0);

function renderSvgMap(props) {
  return renderMapView(SvgMapView, {
    markers: [{ kind: "start", point: START }],
    ...props,
  });
}

function expectMarkerAt(x, y) {
  const { left, top } = StyleSheet.flatten(
    screen.getByTestId("marker-start").props.style,
  );
  expect([Math.round(left), Math.round(top)]).toEqual([x, y]);
}

function performGesture(testId, firstEvent, lastEvent = firstEvent) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...firstEvent, state: State.BEGAN },
      { ...firstEvent, state: State.ACTIVE },
      { ...lastEvent, state: State.ACTIVE },
      { ...lastEvent, state: State.END },
    ]),
  );
}

function dragMap(translationX, translationY) {
  performGesture(
    "map-pan",
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  );
}

test("positions a marker relative to the centre of the padded area", () => {
  renderSvgMap();

  expectMarkerAt(250, 300);
});

test("puts the camera's heading at the top", () => {
  renderSvgMap({ camera: createCameraFixture({ headingDegrees: 90 }) });

  expectMarkerAt(200, 250);
});

test("moves with a drag", () => {
  renderSvgMap();

  dragMap(30, -40);

  expectMarkerAt(280, 260);
});

test("calls onPan once for a drag", () => {
  const onPan = jest.fn();
  renderSvgMap({ onPan });

  dragMap(30, -40);

  expect(onPan).toHaveBeenCalledTimes(1);
});

test("zooms around the focal point of a pinch", () => {
  const focalPoint = { focalX: 240, focalY: 280 };
  renderSvgMap();

  performGesture(
    "map-pinch",
    { ...focalPoint, scale: 1 },
    { ...focalPoint, scale: 2 },
  );

  expectMarkerAt(260, 320);
});

test("stays where it was dragged when the camera becomes null", () => {
  const updateProps = renderSvgMap();
  dragMap(30, -40);

  updateProps({ camera: null });

  expectMarkerAt(280, 260);
});

test("applies a new camera after a drag", () => {
  const updateProps = renderSvgMap();
  dragMap(30, -40);

  updateProps({ camera: createCameraFixture() });

  expectMarkerAt(250, 300);
});

test("reports the location of a long press", () => {
  const onLongPress = jest.fn();
  renderSvgMap({ onLongPress });

  performGesture("map-long-press", { x: 250, y: 300 });

  const [location] = onLongPress.mock.lastCall;
  expect(calculateDistanceMeters(location, START)).toBeLessThan(0.01);
});

test("calls a line's onPress", () => {
  const onPress = jest.fn();
  renderSvgMap({ lines: [createLineFixture("route", { onPress })] });

  fireEvent.press(screen.UNSAFE_getByProps({ stroke: "transparent" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
