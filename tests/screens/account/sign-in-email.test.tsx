import { describe, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "expo-router/testing-library";

import {
  advanceTime,
  completeSignIn,
  enterText,
  pressControl,
  setOnline,
  submitEmail,
} from "@/tests/support/account-steps";
import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "@/tests/support/fake-api";
import { renderApp } from "@/tests/support/render-app";

const CODE_REQUEST = "POST /auth/email/request";
const CODE_VERIFICATION = "POST /auth/email/verify";
const RATE_LIMITED = {
  status: 429,
  code: "rate_limited",
  retryAfterSeconds: 1450,
};

async function openSignIn() {
  const { services, core } = await renderApp({ url: "/sign-in" });
  return { services, http: services.http, session: core.session };
}

async function openCodeStep() {
  const app = await openSignIn();
  await submitEmail();
  return app;
}

describe("the address", () => {
  test("is sent trimmed and in lower case", async () => {
    const { http } = await openSignIn();

    await submitEmail(" Sam@Example.com");

    expect(http.listRequests(CODE_REQUEST)[0].body).toEqual({
      email: "sam@example.com",
    });
  });

  test.each([
    ["", "Enter your e-mail address."],
    ["sam@example", /isn’t a full e-mail address/],
  ])("%j is refused with no request", async (email, expectedMessage) => {
    const { http } = await openSignIn();

    await submitEmail(email);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(http.listRequests(CODE_REQUEST)).toEqual([]);
  });

  test("is kept when the rider returns to change it", async () => {
    await openCodeStep();

    await pressControl("Change e-mail");

    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(
      FAKE_EMAIL,
    );
  });
});

describe("a code request", () => {
  test("reports that the phone is offline", async () => {
    const { services } = await openSignIn();
    await setOnline(services, false);

    await submitEmail();

    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test.each(["unreachable", "timeout", { status: 503 }])(
    "can be retried after failure=%j",
    async (failure) => {
      const { http } = await openSignIn();
      http.failRequests(CODE_REQUEST, failure, { count: 1 });
      await submitEmail();
      await advanceTime(15_000);

      await pressControl("Try again");

      expect(screen.getByText("Check your inbox")).toBeVisible();
    },
  );

  test("shows the delay of a rate limit, rounded up", async () => {
    const { http } = await openSignIn();
    http.failRequests(CODE_REQUEST, RATE_LIMITED);

    await submitEmail();

    expect(screen.getByText("Try again in 25 min.")).toBeVisible();
  });

  test("allows an earlier code during a rate limit", async () => {
    const { http, session } = await openSignIn();
    http.failRequests(CODE_REQUEST, RATE_LIMITED);
    await submitEmail();

    await pressControl("I already have a code");
    await enterText("6-digit code", FAKE_EMAIL_CODE);

    expect(session.store.getState().rider.email).toBe(FAKE_EMAIL);
  });
});

describe("a code", () => {
  test.each(["123456", "123 456"])(
    "%j signs in with no further press",
    async (text) => {
      const { session } = await openCodeStep();

      await enterText("6-digit code", text);

      expect(session.store.getState().rider.email).toBe(FAKE_EMAIL);
    },
  );

  test("is not sent while it is incomplete", async () => {
    const { http } = await openCodeStep();

    await enterText("6-digit code", "12345");

    expect(http.listRequests(CODE_VERIFICATION)).toEqual([]);
  });

  test("is refused and cleared when it is wrong", async () => {
    await openCodeStep();

    await enterText("6-digit code", "000000");

    expect(screen.getByText("Code not valid")).toBeVisible();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("is refused after too many attempts", async () => {
    const { http } = await openCodeStep();
    http.failRequests(CODE_VERIFICATION, {
      status: 429,
      code: "too_many_attempts",
    });

    await enterText("6-digit code", FAKE_EMAIL_CODE);

    expect(screen.getByText("Too many attempts")).toBeVisible();
  });

  test("is kept for a retry when the server is unreachable", async () => {
    const { http, session } = await openCodeStep();
    http.failRequests(CODE_VERIFICATION, "unreachable", { count: 1 });
    await enterText("6-digit code", FAKE_EMAIL_CODE);

    await pressControl("Try again");

    expect(session.store.getState().rider.email).toBe(FAKE_EMAIL);
  });

  test("reports a keychain that cannot store the session", async () => {
    const { services } = await openSignIn();
    jest
      .spyOn(services.secureStore, "setItem")
      .mockRejectedValue(new Error("ENOSPC"));

    await completeSignIn();

    expect(screen.getByText("Couldn’t save to this phone")).toBeVisible();
  });
});

describe("resending", () => {
  test("is disabled during the countdown", async () => {
    await openCodeStep();

    await advanceTime(10_000);

    expect(
      screen.getByRole("button", { name: "Send a new code in 0:20" }),
    ).toBeDisabled();
  });

  test("requests a code and restarts the countdown", async () => {
    const { http } = await openCodeStep();
    await advanceTime(45_000);

    await pressControl("Send a new code");

    expect(http.listRequests(CODE_REQUEST)).toHaveLength(2);
    expect(screen.getByText("Send a new code in 0:30")).toBeVisible();
  });

  test("counts the time that timers were suspended", async () => {
    await openCodeStep();

    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);

    expect(
      screen.getByRole("button", { name: "Send a new code" }),
    ).toBeEnabled();
  });
});

describe("the keyboard", () => {
  function resizeScrollView(height) {
    fireEvent(screen.getByLabelText("E-mail address"), "layout", {
      nativeEvent: { layout: { height } },
    });
  }

  async function openWithFullHeight() {
    await openSignIn();
    resizeScrollView(800);
  }

  test("replaces the footer without remounting the field", async () => {
    await openWithFullHeight();
    const input = screen.getByLabelText("E-mail address");

    resizeScrollView(400);

    expect(screen.queryByText("Continue as guest")).toBeNull();
    expect(input).toBeOnTheScreen();
  });

  test("restores the footer when it closes", async () => {
    await openWithFullHeight();
    resizeScrollView(400);

    resizeScrollView(800);

    expect(screen.getByText("Continue as guest")).toBeVisible();
  });
});
