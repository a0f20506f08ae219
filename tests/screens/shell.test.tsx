import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderApp } from "@/tests/support/render-app";

test("opens on the Routes tab", async () => {
  await renderApp();

  expect(screen.getByRole("tab", { name: "Routes" })).toBeSelected();
});

test("switches screens when a tab is pressed", async () => {
  await renderApp();

  fireEvent.press(screen.getByRole("tab", { name: "Learn" }));

  expect(await screen.findByRole("heading", { name: "Learn" })).toBeVisible();
});

test("gives VoiceOver a tab's role and position as its value", async () => {
  await renderApp();

  const tab = screen.getByRole("tab", { name: "Record" });

  expect(tab.props.accessibilityValue.text).toBe(
    Platform.select({ ios: "tab, 2 of 5" }),
  );
});

test("offers a way back from an unknown link", async () => {
  await renderApp({ url: "/no-such-screen" });

  fireEvent.press(screen.getByRole("button", { name: "Go to Routes" }));

  expect(await screen.findByRole("tab", { name: "Routes" })).toBeSelected();
});
