import { expect, jest, test } from "@jest/globals";
import { Appearance } from "react-native";

import { systemAppearance } from "@/lib/native/system-appearance";

test.each([
  ["dark", "dark"],
  [null, "unspecified"],
])("passes scheme=%s to React Native as %s", (scheme, expectedName) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  systemAppearance.overrideScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedName);
});
