import { describe, expect, test } from "@jest/globals";
import { act, screen } from "expo-router/testing-library";

import { FakeLocationService } from "@/dev/fakes/fake-location-service";
import {
  advanceTime,
  enterText,
  pressControl,
  renderSignedIn,
  setOnline,
} from "@/tests/support/account-steps";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { renderApp } from "@/tests/support/render-app";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const url = "/profile";

describe("weight", () => {
  async function saveWeight(text) {
    const { services } = await renderSignedIn({
      url,
      profile: { weight_kg: 80 },
    });
    await pressControl(/Weight/);
    await enterText("Weight in kilograms", text);
    await pressControl("Save");
    return services.http.getAccount().profile;
  }

  test.each([
    ["72,5", 72.5],
    ["72 kg", 72],
    ["", null],
  ])("%j is saved as %j", async (text, expectedWeightKg) => {
    const serverProfile = await saveWeight(text);

    expect(serverProfile.weight_kg).toBe(expectedWeightKg);
  });

  test.each([
    ["251", "Enter a weight from 30 to 250 kg."],
    ["160 lb", "Enter your weight in kilograms, not pounds or stone."],
    ["heavy", "Enter your weight as a number, such as 72.5."],
  ])("%j is refused with its cause", async (text, expectedMessage) => {
    const serverProfile = await saveWeight(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(serverProfile.weight_kg).toBe(80);
  });
});

describe("settings", () => {
  test("shows an ability that is chosen offline", async () => {
    const { services } = await renderSignedIn({ url });
    await setOnline(services, false);

    await pressControl(/Ability/);
    await pressControl(/Intermediate/, "radio");

    expect(screen.getByRole("button", { name: /Ability/ })).toHaveTextContent(
      /Intermediate/,
    );
  });

  test("saves a rider's units in their profile", async () => {
    const { services } = await renderSignedIn({ url });

    await pressControl("Miles", "radio");

    expect(services.http.getAccount().profile.units).toBe("mi");
  });

  test("lets a guest choose units", async () => {
    await renderApp({ url });

    await pressControl("Miles", "radio");

    expect(screen.getByRole("radio", { name: "Miles" })).toBeChecked();
  });

  test("applies the appearance to the system's views", async () => {
    const { services } = await renderApp({ url });

    await pressControl("Dark", "radio");

    expect(services.systemAppearance.scheme).toBe("dark");
  });

  test("returns the system's views to the device's appearance", async () => {
    const { services } = await renderApp({ url });
    await pressControl("Dark", "radio");

    await pressControl("Auto", "radio");

    expect(services.systemAppearance.scheme).toBeNull();
  });

  test("switches voice directions off", async () => {
    const { core } = await renderApp({ url });

    await pressControl("Off", "radio");

    expect(core.settings.getState().isVoiceEnabled).toBe(false);
  });
});

describe("recording readiness", () => {
  function renderWithPermission(permission) {
    const location = new FakeLocationService(permission);
    return renderApp({ url, services: createFakeServices({ location }) });
  }

  test.each([
    ["denied", "app"],
    ["approximate", "app"],
    ["switched-off", "location"],
  ])(
    "for permission=%s, opens the %s settings",
    async (permission, expectedPage) => {
      const { services } = await renderWithPermission(permission);

      await pressControl("Open Settings");

      expect(services.systemSettings.openedPages).toEqual([expectedPage]);
    },
  );

  test("shows the permission that the system's prompt grants", async () => {
    await renderWithPermission("not-asked");

    await pressControl("Allow location");

    expect(screen.getByText("Always")).toBeVisible();
  });

  test("requests background location after its disclosure", async () => {
    await renderWithPermission("while-using");

    await pressControl("Allow always");
    await pressControl("Continue");

    expect(screen.getByText("Always")).toBeVisible();
  });

  test("opens the battery settings", async () => {
    const { services } = await renderApp({ url });

    await pressControl("Battery settings");

    expect(services.systemSettings.openedPages).toEqual(["battery"]);
  });

  test("gives no battery advice on a platform with no battery settings", async () => {
    const services = createFakeServices();
    services.systemSettings.openBatterySettings = null;

    await renderApp({ url, services });

    expect(screen.queryByText("Battery")).toBeNull();
  });
});

describe("backup state", () => {
  async function saveRideWithFailure(failure) {
    const { services, rider } = await renderSignedIn({ url });
    services.http.failRequests("PUT /rides", failure, { count: 1 });
    await act(() => rider.rides.saveRide(createRideFixture()));
    await advanceTime();
  }

  test.each([
    [{ status: 503 }, "1 ride isn’t backed up yet"],
    [{ status: 422 }, "1 change couldn’t be backed up"],
  ])("reports an upload that got %j", async (failure, expectedText) => {
    await saveRideWithFailure(failure);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([{ status: 503 }, { status: 422 }])(
    "retries an upload that got %j",
    async (failure) => {
      await saveRideWithFailure(failure);

      await pressControl("Sync now");

      expect(screen.getByText("All rides backed up")).toBeVisible();
    },
  );
});

describe("about", () => {
  test.each([
    ["Privacy", /^Updated \d+ \w+ \d{4}$/],
    ["Data credits", /Open Database Licence/],
  ])("opens %j for a guest who is offline", async (rowName, expectedText) => {
    const { services } = await renderApp({ url });
    await setOnline(services, false);

    await pressControl(rowName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("shows the version", async () => {
    await renderApp({
      url,
      services: createFakeServices({ appVersion: "2.3.4" }),
    });

    expect(screen.getByText("2.3.4")).toBeVisible();
  });
});
