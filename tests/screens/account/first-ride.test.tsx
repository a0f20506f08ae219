import { expect, jest, test } from "@jest/globals";
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import {
  completeSignIn,
  enterText,
  pressControl,
  renderSignedIn,
  setOnline,
} from "@/tests/support/account-steps";
import { renderApp } from "@/tests/support/render-app";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import { pressAndroidBack } from "@/tests/support/ride-screen-steps";

function renderNewRider() {
  return renderSignedIn({ profile: { ability: null } });
}

async function openQuestions() {
  const app = await renderNewRider();
  await pressControl("Record", "tab");
  return app;
}

test("follows a new rider's sign-in on the way to Record", async () => {
  await renderApp();
  await pressControl("Record", "tab");

  await completeSignIn();

  expect(screen).toHavePathname("/first-ride");
});

test("sends a guest who opens its link to Sign-in", async () => {
  await renderApp({ url: "/first-ride" });

  expect(screen).toHavePathname("/sign-in");
});

test("sends the answers to the server", async () => {
  const { services } = await openQuestions();

  await pressControl(/Confident/, "radio");
  await enterText("Weight in kilograms", "72,5");
  await pressControl("Let’s ride");

  expect(services.http.getAccount().profile).toMatchObject({
    ability: "confident",
    weight_kg: 72.5,
  });
});

test("accepts a blank weight", async () => {
  const { services } = await openQuestions();

  await pressControl("Let’s ride");

  expect(services.http.getAccount().profile).toMatchObject({
    ability: "beginner",
    weight_kg: null,
  });
});

test("opens Record when it is answered offline", async () => {
  const { services } = await openQuestions();
  await setOnline(services, false);

  await pressControl("Let’s ride");

  expect(screen).toHavePathname("/record");
});

test.each(["Skip", "Back"])("stays closed after %j", async (buttonName) => {
  await openQuestions();

  await pressControl(buttonName);

  expect(screen).toHavePathname("/record");
});

test("reports answers that cannot be stored", async () => {
  const { services } = await openQuestions();
  jest
    .spyOn(services.keyValueStore, "setItem")
    .mockRejectedValue(new Error("ENOSPC"));

  await pressControl("Let’s ride");

  expect(screen.getByText("Couldn’t save to this phone")).toBeVisible();
});

test.each([
  [
    "has chosen an ability",
    ({ rider }) => rider.profile.updateProfile({ ability: "beginner" }),
  ],
  [
    "has saved a ride",
    ({ rider }) => rider.rides.saveRide(createRideFixture()),
  ],
  ["is riding", ({ core }) => core.recorder.startRide()],
])("is not shown to a rider who %s", async (_, prepareRider) => {
  const app = await renderNewRider();
  await act(() => prepareRider(app));

  await pressControl("Record", "tab");

  expect(screen).toHavePathname("/record");
});

if (Platform.OS === "android") {
  test("does not trap the back button", async () => {
    await openQuestions();

    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen).toHavePathname("/");
  });
}
