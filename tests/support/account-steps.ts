import { jest } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createAppCore } from "@/lib/app-core";

import { createFakeServices } from "./create-fake-services";
import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "./fake-api";
import { renderApp } from "./render-app";
import { signIn } from "./sign-in";

/** Advances the fake timers, and renders the results of all promises that settle meanwhile. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime();
}

export async function setOnline(services, isOnline) {
  act(() => services.connectivity.setValue(isOnline));
  await advanceTime();
}

export async function submitEmail(email = FAKE_EMAIL) {
  await enterText("E-mail address", email);
  await pressControl("E-mail me a code");
}

/** Completes the open Sign-in screen with an e-mail code. */
export async function completeSignIn() {
  await submitEmail();
  await enterText("6-digit code", FAKE_EMAIL_CODE);
}

export async function renderSignedIn({
  url = "/",
  profile = { ability: "beginner" },
  services = createFakeServices(),
} = {}) {
  const core = createAppCore(services);
  const rider = await signIn(core, { profile });
  await renderApp({ url, services, core });
  await advanceTime();
  return { services, core, rider };
}

export async function expireSession({ services, rider }) {
  services.http.revokeTokens();
  await act(() => rider.sync.syncNow());
}
