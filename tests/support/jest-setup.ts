import { jest } from "@jest/globals";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

// expo-router's testing library installs Reanimated's mock, which omits this hook.
jest.mock("react-native-reanimated/mock", () =>
  Object.assign(jest.requireActual("react-native-reanimated/mock"), {
    useReducedMotion: () => false,
  }),
);
