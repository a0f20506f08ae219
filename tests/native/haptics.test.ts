import { expect, jest, test } from "@jest/globals";
import { impactAsync, notificationAsync } from "expo-haptics";

import { haptics } from "@/lib/native/haptics";

jest.mock("expo-haptics");

test("plays a tap as a light impact", () => {
  haptics.playFeedback("tap");

  expect(impactAsync).toHaveBeenLastCalledWith("light");
});

test.each(["success", "warning"])("plays %s as a notification", (kind) => {
  haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
