import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { selectMapView } from "@/lib/native/map/select-map-view";
import { renderMapView } from "@/tests/support/map-fixtures";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));
jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("react-native-maps", () =>
  jest.requireActual("@/tests/support/fake-react-native-maps"),
);

function loadAppConfig(apiKey) {
  process.env.GOOGLE_MAPS_ANDROID_API_KEY = apiKey;
  jest.isolateModules(() => {
    Constants.expoConfig = jest.requireActual("@/app.config").default;
  });
}

test("a build with a Google Maps key mounts the native map", () => {
  loadAppConfig("test-key");

  renderMapView(selectMapView());

  expect(screen.getByTestId("native-map")).toBeOnTheScreen();
});

test("a build with no Google Maps key mounts the native map on iOS only", () => {
  loadAppConfig("");

  renderMapView(selectMapView());

  expect(screen.queryAllByTestId("native-map")).toHaveLength(
    Platform.OS === "ios" ? 1 : 0,
  );
});
