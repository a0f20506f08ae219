import { expect, jest, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { FakePlatformSignIn } from "@/dev/fakes/fake-platform-sign-in";
import { advanceTime, pressControl } from "@/tests/support/account-steps";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { FAKE_EMAIL } from "@/tests/support/fake-api";
import { renderApp } from "@/tests/support/render-app";

const BUTTON_LABEL = "Continue with Apple";
const FAILURE_TITLE = "That sign-in didn’t work";

function createServices({
  providers = ["apple"],
  platformSignIn = new FakePlatformSignIn(FAKE_EMAIL),
} = {}) {
  const services = createFakeServices({ platformSignIn });
  services.http.providers = providers;
  return services;
}

async function openSignIn(services) {
  const app = await renderApp({ url: "/sign-in", services });
  await advanceTime();
  return app;
}

test("signs in with the provider's token", async () => {
  const { core } = await openSignIn(createServices());

  await pressControl(BUTTON_LABEL);

  expect(core.session.store.getState().rider.email).toBe(FAKE_EMAIL);
});

test.each([
  ["the server", { providers: ["google"] }],
  ["the build", { platformSignIn: null }],
])("hides a provider that %s has not configured", async (_, options) => {
  await openSignIn(createServices(options));

  expect(screen.queryByText(BUTTON_LABEL)).toBeNull();
});

test("shows the provider once the server becomes reachable", async () => {
  const services = createServices();
  services.http.failRequests("GET /auth/methods", "unreachable", { count: 1 });
  await openSignIn(services);

  await advanceTime(5000);

  expect(screen.getByText(BUTTON_LABEL)).toBeVisible();
});

test("shows no error when the dialog is cancelled", async () => {
  await openSignIn(
    createServices({ platformSignIn: new FakePlatformSignIn(null) }),
  );

  await pressControl(BUTTON_LABEL);

  expect(screen.getByText(BUTTON_LABEL)).toBeVisible();
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test("reports a dialog that fails", async () => {
  const { services } = await openSignIn(createServices());
  jest
    .spyOn(services.platformSignIn, "requestCredential")
    .mockRejectedValue(new Error("ERR_REQUEST_FAILED"));

  await pressControl(BUTTON_LABEL);

  expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
});

test("reports a token that the server refuses", async () => {
  const { services } = await openSignIn(createServices());
  services.http.failRequests("POST /auth/platform", {
    status: 401,
    code: "invalid_platform_token",
  });

  await pressControl(BUTTON_LABEL);

  expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
});
