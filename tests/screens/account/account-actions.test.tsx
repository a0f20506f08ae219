import { describe, expect, test } from "@jest/globals";
import { act, screen } from "expo-router/testing-library";

import {
  advanceTime,
  expireSession,
  pressControl,
  renderSignedIn,
  setOnline,
} from "@/tests/support/account-steps";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const url = "/profile";

describe("sign-out", () => {
  async function signOut() {
    await pressControl("Sign out");
    await pressControl("Yes, sign out");
  }

  test("ends the session after a confirmation", async () => {
    const { core } = await renderSignedIn({ url });

    await signOut();

    expect(core.session.store.getState().rider).toBeNull();
  });

  test("opens Routes when Profile was opened from Record", async () => {
    await renderSignedIn({ url: "/record" });
    await pressControl("Profile");

    await signOut();

    expect(screen).toHavePathname("/");
  });

  test("warns about unsent rides", async () => {
    const { services, rider } = await renderSignedIn({ url });
    await setOnline(services, false);
    await act(() => rider.rides.saveRide(createRideFixture()));

    await pressControl("Sign out");

    expect(screen.getByText(/It’s only on this phone/)).toBeVisible();
  });
});

describe("account deletion", () => {
  async function acknowledgeDeletion() {
    const app = await renderSignedIn({ url });
    await pressControl("Delete account");
    await pressControl(/^I understand/, "checkbox");
    return { ...app, http: app.services.http };
  }

  test("is disabled until the rider acknowledges that it is permanent", async () => {
    await renderSignedIn({ url });

    await pressControl("Delete account");

    expect(
      screen.getByRole("button", { name: "Delete forever" }),
    ).toBeDisabled();
  });

  test("deletes the account after a confirmation", async () => {
    const { http } = await acknowledgeDeletion();

    await pressControl("Delete forever");

    expect(screen.getByText("Account deleted")).toBeVisible();
    expect(http.hasAccount()).toBe(false);
  });

  test("keeps the account when it is cancelled", async () => {
    const { http } = await acknowledgeDeletion();

    await pressControl("Cancel");

    expect(http.hasAccount()).toBe(true);
  });

  test("is disabled offline", async () => {
    const { services } = await acknowledgeDeletion();

    await setOnline(services, false);

    expect(
      screen.getByRole("button", { name: "Delete forever" }),
    ).toBeDisabled();
  });

  test("keeps the rider signed in when the server fails", async () => {
    const { http, core } = await acknowledgeDeletion();
    http.failRequests("DELETE /me", { status: 503 });

    await pressControl("Delete forever");

    expect(screen.getByText("Can’t reach Wattleway")).toBeVisible();
    expect(core.session.store.getState().rider).not.toBeNull();
  });

  test("reports success when only the response was lost", async () => {
    const { http } = await acknowledgeDeletion();
    http.failRequests("DELETE /me", "lost-response");

    await pressControl("Delete forever");
    await advanceTime();

    expect(screen.getByText("Account deleted")).toBeVisible();
  });

  test("cannot be closed during the request", async () => {
    const { http } = await acknowledgeDeletion();
    http.holdResponses("DELETE /me");
    await pressControl("Delete forever");

    await pressControl("Close");

    expect(screen.getByText("Delete your account?")).toBeVisible();
  });

  test("sends a rider whose session has expired to Sign-in", async () => {
    await expireSession(await acknowledgeDeletion());

    await pressControl("Sign in");

    expect(screen).toHavePathname("/sign-in");
  });
});

test.each(["Sign out", "Delete account"])(
  "%j during a ride leads back to the ride",
  async (buttonName) => {
    const { core } = await renderSignedIn({ url });
    await act(() => core.recorder.startRide());

    await pressControl(buttonName);
    await pressControl("Go to my ride");

    expect(screen).toHavePathname("/record");
    expect(core.recorder.store.getState().status).toBe("recording");
  },
);
