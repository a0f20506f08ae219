import { describe, expect, jest, test } from "@jest/globals";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform } from "react-native";

import {
  advanceTime,
  enterText,
  pressControl,
  renderSignedIn,
  setOnline,
} from "@/tests/support/account-steps";
import { createBadgeFixture } from "@/tests/support/badge-fixtures";
import {
  fillStorage,
  pressAndroidBack,
  renderSummary,
} from "@/tests/support/ride-screen-steps";

function listSavedTitles({ rider }) {
  return rider.rides.store.getState().summaries.map(({ title }) => title);
}

describe("figures", () => {
  test("shows those of 12 km at 18 km/h and 70 kg", async () => {
    await renderSummary({ meters: 12_000 });

    expect(screen.getByLabelText("Distance 12.0 km")).toBeVisible();
    expect(screen.getByLabelText("Moving time 40:00")).toBeVisible();
    expect(screen.getByLabelText("Avg speed 18.0 km/h")).toBeVisible();
    expect(screen.getByLabelText("Calories 317 kcal")).toBeVisible();
    expect(screen.getByLabelText("CO₂ saved 2.04 kg")).toBeVisible();
  });

  test("labels calories an estimate without a weight, and says why", async () => {
    await renderSummary({ profile: { weight_kg: null } });
    expect(screen.getByText("estimate")).toBeVisible();

    await pressControl("About this estimate");

    expect(screen.getByText(/we assumed 70 kg/)).toBeVisible();
  });

  test("uses a weight that the rider adds before saving", async () => {
    const profile = { weight_kg: null };
    const { rider } = await renderSummary({ meters: 12_000, profile });
    await pressControl("About this estimate");

    await pressControl("Add my weight");
    await act(() => rider.profile.updateProfile({ weight_kg: 90 }));
    await pressControl("Back");

    expect(screen.getByLabelText("Calories 408 kcal")).toBeVisible();
  });

  test("explains the CO₂ assumption", async () => {
    await renderSummary();

    await pressControl("About CO₂ saved");

    expect(screen.getByText(/car trip.*170 g of CO₂/)).toBeVisible();
  });

  test("previews a badge without awarding it", async () => {
    const { services, core, rider } = await renderSummary();

    services.http.badges = [createBadgeFixture("First ride", "ride_count", 1)];
    await act(() => core.badgeDefinitions.refreshContent());
    await advanceTime();

    expect(screen.getByText("First ride")).toBeVisible();
    expect(rider.earnedBadges.store.getState().records.size).toBe(0);
  });
});

describe("Save", () => {
  test("stores the ride with its edited title and opens History", async () => {
    const app = await renderSummary();

    await enterText("Ride title", "  Coffee   run ");
    await pressControl("Save ride");

    expect(listSavedTitles(app)).toEqual(["Coffee run"]);
    expect(screen).toHavePathname("/history");
  });

  test("runs once for a double tap", async () => {
    const { rider } = await renderSummary();
    const saveSpy = jest.spyOn(rider.rides, "saveRide");
    const button = screen.getByRole("button", { name: "Save ride" });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(saveSpy).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname("/history");
  });

  test("is not triggered by the keyboard's Done key", async () => {
    const app = await renderSummary();

    fireEvent(screen.getByLabelText("Ride title"), "submitEditing");
    await advanceTime();

    expect(listSavedTitles(app)).toEqual([]);
  });

  test.each([
    ["blank", " ", "Give your ride a title."],
    ["too long", "a".repeat(61), "Keep the title to 60 characters or fewer."],
  ])("refuses a title that is %s", async (_, title, expectedMessage) => {
    const app = await renderSummary();

    await enterText("Ride title", title);
    await pressControl("Save ride");

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(listSavedTitles(app)).toEqual([]);
  });

  test("announces an invalid title to screen readers", async () => {
    await renderSummary();

    await enterText("Ride title", " ");
    await pressControl("Save ride");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Give your ride a title.",
    );
  });

  test.each([0, 100])("is disabled for a ride of %i m", async (meters) => {
    await renderSummary({ meters });

    expect(screen.getByText("Too short to save")).toBeVisible();
    expect(screen.getByRole("button", { name: "Save ride" })).toBeDisabled();
  });
});

describe("a failed save", () => {
  async function renderFailedSave() {
    const app = await renderSummary({ meters: 1000 });
    await enterText("Ride title", "Coffee run");
    const freeStorage = fillStorage(app);
    await pressControl("Save ride");
    return { ...app, freeStorage };
  }

  test("is reported, and the ride and title stay", async () => {
    await renderFailedSave();

    expect(screen.getByText("Couldn’t save to this phone")).toBeVisible();
    expect(screen.getByLabelText("Distance 1.0 km")).toBeVisible();
    expect(screen.getByDisplayValue("Coffee run")).toBeVisible();
  });

  test("succeeds when repeated with free storage", async () => {
    const app = await renderFailedSave();
    app.freeStorage();

    await pressControl("Save ride");

    expect(listSavedTitles(app)).toEqual(["Coffee run"]);
  });

  test("can be uploaded from memory", async () => {
    const { services } = await renderFailedSave();

    await pressControl("Upload now");

    expect(services.http.getAccount().rides.size).toBe(1);
    expect(screen).toHavePathname("/history");
  });

  test("stays open if the upload fails too", async () => {
    const { services } = await renderFailedSave();
    await setOnline(services, false);

    await pressControl("Upload now");

    expect(screen.getByText("Couldn’t upload your ride")).toBeVisible();
    expect(screen.getByRole("button", { name: "Save ride" })).toBeEnabled();
  });
});

describe("leaving", () => {
  test("keeps the ride if Discard is cancelled", async () => {
    const { core } = await renderSummary();

    await pressControl("Discard");
    await pressControl("Cancel");

    expect(screen).toHavePathname("/ride-summary");
    expect(core.recorder.store.getState().draft).not.toBeNull();
  });

  test("returns to Start with nothing saved once Discard is confirmed", async () => {
    const app = await renderSummary();

    await pressControl("Discard");
    await pressControl("Discard ride");

    expect(screen.getByRole("button", { name: "Start" })).toBeVisible();
    expect(listSavedTitles(app)).toEqual([]);
  });

  test("reopens if navigation closes it with the ride unsaved", async () => {
    await renderSummary();

    act(() => router.back());
    await advanceTime();

    expect(screen).toHavePathname("/ride-summary");
  });

  test("closes if a link opens it with no finished ride", async () => {
    await renderSignedIn({ url: "/ride-summary" });

    expect(screen).toHavePathname("/");
  });

  if (Platform.OS === "ios") {
    test("disables the swipe back", async () => {
      await renderSummary();

      const nativeScreen = screen.UNSAFE_getAllByType("RNSScreen").at(-1);

      expect(nativeScreen.props.gestureEnabled).toBe(false);
    });
  }

  if (Platform.OS === "android") {
    test("asks before the back button discards the ride", async () => {
      const { core } = await renderSummary();

      await pressAndroidBack();

      expect(screen.getByText("Discard this ride?")).toBeVisible();
      expect(core.recorder.store.getState().draft).not.toBeNull();
    });
  }
});
