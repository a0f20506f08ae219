import { describe, expect, test } from "@jest/globals";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import {
  advanceTime,
  completeSignIn,
  expireSession,
  pressControl,
  renderSignedIn,
  submitEmail,
} from "@/tests/support/account-steps";
import { FAKE_EMAIL } from "@/tests/support/fake-api";
import { renderApp } from "@/tests/support/render-app";
import { pressAndroidBack } from "@/tests/support/ride-screen-steps";

/** Launches for a guest whose account has already answered the first-ride questions. */
async function renderGuest(url) {
  const app = await renderApp({ url });
  app.services.http.getAccount().profile.ability = "confident";
  await advanceTime();
  return app;
}

describe("a guest who presses the Record tab", () => {
  test("reaches Record after signing in", async () => {
    await renderGuest("/learn");
    await pressControl("Record", "tab");

    await completeSignIn();

    expect(screen).toHavePathname("/record");
    expect(router.canDismiss()).toBe(false);
  });

  test.each(["Continue as guest", "Close"])(
    "returns to the previous tab with %j",
    async (buttonName) => {
      await renderGuest("/learn");
      await pressControl("Record", "tab");

      await pressControl(buttonName);

      expect(screen).toHavePathname("/learn");
    },
  );

  test("stays on the previous tab when sign-in completes after the screen was closed", async () => {
    const { services } = await renderGuest("/learn");
    const releaseResponses = services.http.holdResponses(
      "POST /auth/email/verify",
    );
    await pressControl("Record", "tab");
    await completeSignIn();
    act(() => router.back());

    releaseResponses();
    await advanceTime();

    expect(screen).toHavePathname("/learn");
  });
});

describe("a guest who opens a link to Record", () => {
  test("reaches Record after signing in", async () => {
    await renderGuest("/record");

    await completeSignIn();

    expect(screen).toHavePathname("/record");
  });

  test("continues as a guest on Routes", async () => {
    await renderGuest("/record");

    await pressControl("Continue as guest");

    expect(screen).toHavePathname("/");
  });
});

test("returns to the screen that opened it", async () => {
  await renderGuest("/profile");
  await pressControl("Sign in");

  await completeSignIn();

  expect(screen).toHavePathname("/profile");
});

test("closes at once for a rider who is already signed in", async () => {
  await renderSignedIn({ url: "/sign-in" });

  expect(screen).toHavePathname("/");
});

describe("a rider whose session has expired", () => {
  async function openSignInAfterExpiry() {
    const app = await renderSignedIn({ url: "/profile" });
    await expireSession(app);
    await pressControl("Sign in again");
    return app;
  }

  test("has their address filled in", async () => {
    await openSignInAfterExpiry();

    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(
      FAKE_EMAIL,
    );
  });

  test("syncs again after signing in", async () => {
    await openSignInAfterExpiry();

    await completeSignIn();

    expect(screen.getByText("All rides backed up")).toBeVisible();
  });

  test("cannot switch accounts during a ride", async () => {
    const { core } = await openSignInAfterExpiry();
    await act(() => core.recorder.startRide());

    await submitEmail("other@example.com");

    expect(
      screen.getByText("Finish your ride before you switch accounts."),
    ).toBeVisible();
  });
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    test("returns from Sign-in to the previous tab", async () => {
      await renderGuest("/learn");
      await pressControl("Record", "tab");

      await pressAndroidBack();

      expect(screen).toHavePathname("/learn");
    });

    test("returns from the code to the address", async () => {
      await renderGuest("/learn");
      await pressControl("Record", "tab");
      await submitEmail();

      await pressAndroidBack();

      expect(screen.getByLabelText("E-mail address")).toBeVisible();
    });
  });
}
