import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { render } from "expo-router/testing-library";
import { AccessibilityInfo, BackHandler, Platform, Text } from "react-native";

import { CelebrationHost } from "@/components/awards/celebration-host";
import { InlineCelebration } from "@/components/awards/inline-celebration";
import { AppProviders } from "@/components/shell/app-providers";
import { createAppCore } from "@/lib/app-core";
import {
  BAY_RUN,
  FIRST_LESSON,
  FIRST_RIDE,
} from "@/tests/support/badge-fixtures";
import {
  createBadgeServices,
  renderWithBadges,
} from "@/tests/support/render-badges";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import { signIn } from "@/tests/support/sign-in";

afterEach(() => jest.clearAllMocks());

function launchApp() {
  return renderWithBadges({
    services: createBadgeServices([FIRST_RIDE, BAY_RUN]),
  });
}

async function earnTwoBadges(rider) {
  await act(() => rider.rides.saveRide(createRideFixture()));
}

function queryDialog() {
  return screen.queryByLabelText("2 new badges");
}

test("shows several badges in one dialog", async () => {
  const { rider } = await launchApp();

  await earnTwoBadges(rider);

  expect(
    within(queryDialog()).getAllByText(/^(First ride|Bay Run)$/),
  ).toHaveLength(2);
});

test("plays one haptic", async () => {
  const { rider, services } = await launchApp();

  await earnTwoBadges(rider);

  expect(services.haptics.playedKinds).toEqual(["success"]);
});

test("announces the badges to screen readers", async () => {
  const { rider } = await launchApp();

  await earnTwoBadges(rider);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "You’ve earned 2 new badges: First ride, Bay Run",
  );
});

test("hides the screens below it from screen readers", async () => {
  const { rider } = await launchApp();

  await earnTwoBadges(rider);

  expect(screen.queryAllByRole("tab")).toEqual([]);
});

test("closes with its button", async () => {
  const { rider } = await launchApp();
  await earnTwoBadges(rider);

  fireEvent.press(screen.getByRole("button", { name: "You beauty!" }));

  expect(queryDialog()).toBeNull();
});

test("closes with the platform's back action", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const { rider } = await launchApp();
  await earnTwoBadges(rider);

  // Android calls the newest listener first.
  if (Platform.OS === "android")
    act(() => void addBackListener.mock.lastCall[1]());
  else fireEvent(queryDialog(), "accessibilityEscape");

  expect(screen.getByRole("tab", { name: "Awards" })).toBeSelected();
});

test("waits until an open sheet has closed", async () => {
  const { rider } = await launchApp();
  fireEvent.press(screen.getByRole("button", { name: /^Bay Run, locked/ }));
  await earnTwoBadges(rider);
  expect(queryDialog()).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(queryDialog()).toBeOnTheScreen();
});

test("waits until a ride is over", async () => {
  const { rider, core } = await launchApp();
  await act(() => core.recorder.startRide());
  await earnTwoBadges(rider);
  expect(queryDialog()).toBeNull();

  await act(async () => {
    await core.recorder.finishRide();
    await core.recorder.discardRide();
  });

  expect(queryDialog()).toBeOnTheScreen();
});

test("waits until the app is in the foreground", async () => {
  const { rider, services } = await launchApp();
  await act(async () => services.lifecycle.setValue(false));
  await earnTwoBadges(rider);
  expect(services.haptics.playedKinds).toEqual([]);

  await act(async () => services.lifecycle.setValue(true));

  expect(queryDialog()).toBeOnTheScreen();
});

describe("an inline celebration", () => {
  async function earnBadgeInline() {
    const services = createBadgeServices([FIRST_LESSON]);
    const core = createAppCore(services);
    const rider = await signIn(core);
    render(<InlineCelebration />, {
      wrapper: ({ children }) => (
        <AppProviders services={services} core={core}>
          <CelebrationHost>{children}</CelebrationHost>
        </AppProviders>
      ),
    });
    await act(() => rider.lessonProgress.recordPass("helmets", 100));
    return services;
  }

  test("shows the badge with no dialog", async () => {
    await earnBadgeInline();

    expect(screen.getByText("First lesson")).toBeVisible();
    expect(screen.queryByRole("button")).toBeNull();
  });

  test("is not repeated when its screen closes", async () => {
    const services = await earnBadgeInline();

    screen.rerender(<Text>Learn</Text>);

    expect(screen.getByText("Learn")).toBeVisible();
    expect(services.haptics.playedKinds).toEqual(["success"]);
  });
});
