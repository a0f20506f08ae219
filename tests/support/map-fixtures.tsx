import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { THEMES } from "@/constants/theme";

export const TOWN_HALL = { lat: -33.8732, lon: 151.2069 };
export const BONDI = { lat: -33.8915, lon: 151.2767 };

function FakeMarkerArtwork(props) {
  return <View testID={`artwork-${props.kind}`} {...props} />;
}

export function createCameraFixture(overrides = {}) {
  return { kind: "center", center: TOWN_HALL, spanMeters: 800, ...overrides };
}

export function createLineFixture(id, overrides = {}) {
  return {
    id,
    points: [TOWN_HALL, BONDI],
    color: "green",
    width: 5,
    ...overrides,
  };
}

/** Renders a 400 x 800 map, and returns a function that changes some of its props. */
export function renderMapView(MapView, overrides = {}) {
  const props = {
    theme: THEMES.light,
    size: { width: 400, height: 800 },
    MarkerArtwork: FakeMarkerArtwork,
    lines: [],
    markers: [],
    camera: createCameraFixture(),
    padding: { top: 100, bottom: 300 },
    isInteractive: true,
    ...overrides,
  };
  render(<MapView {...props} />);

  return function updateProps(changes = {}) {
    screen.rerender(<MapView {...Object.assign(props, changes)} />);
  };
}
