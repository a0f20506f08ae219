import { describe, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";

import { createAppCore } from "@/lib/app-core";
import {
  advanceTime,
  expireSession,
  pressControl,
  pullToRefresh,
  renderSignedIn,
  setOnline,
} from "@/tests/support/account-steps";
import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "@/tests/support/fake-api";
import {
  createHistoryServices,
  getRideCards,
  renderHistory,
} from "@/tests/support/history-steps";
import { renderApp } from "@/tests/support/render-app";
import { createRideFixture } from "@/tests/support/ride-fixtures";

async function saveRide(rider) {
  await act(() => rider.rides.saveRide(createRideFixture()));
  await advanceTime();
}

describe("a ride that is saved offline", () => {
  async function saveOffline() {
    const { services, rider } = await renderHistory([]);
    await setOnline(services, false);
    await saveRide(rider);
    return services;
  }

  test("is marked as waiting", async () => {
    await saveOffline();

    expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();
  });

  test("loses the mark once it is uploaded", async () => {
    const services = await saveOffline();

    await setOnline(services, true);

    expect(screen.queryByText("Waiting to upload")).toBeNull();
  });
});

describe("a ride that the server refuses", () => {
  async function saveRefusedRide() {
    const { services, rider } = await renderHistory([]);
    services.http.failRequests(
      "PUT /rides",
      { status: 422, code: "invalid_request" },
      { count: 1 },
    );
    await saveRide(rider);
  }

  test("is reported", async () => {
    await saveRefusedRide();

    expect(screen.getByText("A ride couldn’t be uploaded")).toBeOnTheScreen();
    expect(getRideCards()[0]).toHaveAccessibleName(/Couldn’t upload/);
  });

  test("is uploaded by a retry", async () => {
    await saveRefusedRide();

    await pressControl("Try again");

    expect(screen.queryByText(/upload/)).toBeNull();
  });
});

test("a refresh brings a ride from another phone", async () => {
  const { services } = await renderHistory([]);
  services.http.getAccount().upsertRide(createRideFixture());

  await pullToRefresh();

  expect(getRideCards()).toHaveLength(1);
});

test("reports a failed refresh until the next pull succeeds", async () => {
  const { services } = await renderHistory([createRideFixture()]);
  await setOnline(services, false);

  await pullToRefresh();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await setOnline(services, true);
  expect(screen.queryByText("You're offline")).toBeNull();
});

test("offers a retry after a failed refresh", async () => {
  const { services } = await renderHistory([]);
  services.http.getAccount().upsertRide(createRideFixture());
  services.http.failRequests("GET /rides", "unreachable", { count: 1 });
  await pullToRefresh();

  await pressControl("Try again");

  expect(getRideCards()).toHaveLength(1);
});

test("keeps the rides and offers sign-in when the session expires", async () => {
  await expireSession(await renderHistory([createRideFixture()]));

  expect(screen.getByRole("button", { name: /^Sign in/ })).toBeOnTheScreen();
  expect(getRideCards()).toHaveLength(1);
});

describe("before the first pull completes", () => {
  function renderFailedPull() {
    const services = createHistoryServices([createRideFixture()]);
    services.http.failRequests("GET /rides", "unreachable");
    return renderSignedIn({ url: "/history", services });
  }

  test("shows that the rides are loading", async () => {
    const services = createHistoryServices([createRideFixture()]);
    services.http.holdResponses("GET /rides");
    const core = createAppCore(services);
    await core.ready;
    await core.session.signInWithEmailCode(FAKE_EMAIL, FAKE_EMAIL_CODE);

    await renderApp({ url: "/history", services, core });
    await advanceTime();

    expect(screen.getByText("Loading rides")).toBeOnTheScreen();
  });

  test("offers a retry after a failure", async () => {
    const { services } = await renderFailedPull();
    services.http.clearFailures();

    await pressControl("Try again");

    expect(getRideCards()).toHaveLength(1);
  });

  test("says that the phone is offline", async () => {
    const { services } = await renderFailedPull();

    await setOnline(services, false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test("asks for a sign-in if the session has expired", async () => {
    await expireSession(await renderFailedPull());

    expect(screen.getByText("Sign in to get your rides")).toBeOnTheScreen();
  });

  test("Awards also asks for a sign-in if the session has expired", async () => {
    await expireSession(await renderFailedPull());

    await pressControl("Awards", "tab");

    expect(screen.getByText("Sign in to get your badges")).toBeOnTheScreen();
  });

  test("warns that the listed rides may not be all", async () => {
    const { rider } = await renderFailedPull();

    await saveRide(rider);

    expect(screen.getByText("More rides may be on the way")).toBeOnTheScreen();
  });
});
