import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import {
  advanceTime,
  pressControl,
  setOnline,
} from "@/tests/support/account-steps";
import { PARRAMATTA, REDFERN_STATION } from "@/tests/support/planner-fixtures";
import {
  findRoutesToParramatta,
  renderRoutes,
  typeDestination,
  typePlace,
} from "@/tests/support/planner-screen-steps";

const NSW_ONLY = "Routes are available within New South Wales only.";

function setWindowHeight(height) {
  fireEvent(screen.getByTestId("map"), "insetsChange", {
    nativeEvent: {
      frame: { x: 0, y: 0, width: 320, height },
      insets: { top: 20, right: 0, bottom: 0, left: 0 },
    },
  });
}

async function setHome() {
  await pressControl("Set Home");
  await typePlace("Your home address", "Red");
  await pressControl(/^Redfern Station/);
}

async function openHomeEditor() {
  await pressControl("Where to?");
  await pressControl("Change Home");
}

test("asks for location only when the rider taps", async () => {
  const { services } = await renderRoutes({ permission: "not-asked" });
  expect(services.location.requestCount).toBe(0);

  await pressControl("Use my location");

  expect(services.location.requestCount).toBe(1);
});

test("recentre offers Settings when location is denied", async () => {
  const { services } = await renderRoutes({ permission: "denied" });

  await pressControl("Recentre map");
  await pressControl("Open Settings");

  expect(services.systemSettings.openedPages).toHaveLength(1);
});

test("asks for a start when location is denied", async () => {
  await renderRoutes({ permission: "denied" });
  await typeDestination("Parra");

  await pressControl(/^Parramatta/);

  expect(screen.getByText("Location is off")).toBeVisible();
  expect(screen.getByPlaceholderText("Type a start")).toHaveDisplayValue("");
  expect(screen.getByRole("button", { name: "Find routes" })).toBeDisabled();
});

test.each([
  [568, 0],
  [844, 1],
])(
  "with suggestions in a window %i points high, the count of Find routes buttons is %i",
  async (height, expectedCount) => {
    await renderRoutes();
    setWindowHeight(height);

    await typeDestination("Parra");

    expect(screen.queryAllByLabelText("Find routes")).toHaveLength(
      expectedCount,
    );
  },
);

test("a suggestion has its kind, suburb and distance", async () => {
  await renderRoutes();

  await typeDestination("red");

  expect(
    screen.getByLabelText("Redfern Station, Station · Eveleigh, 2.3 km"),
  ).toBeVisible();
});

test("the matched part of a suggestion is bold", async () => {
  await renderRoutes();

  await typeDestination("red");

  expect(screen.getByText("Red")).toHaveStyle({
    fontFamily: "Inter_800ExtraBold",
  });
});

test("says when no place matches", async () => {
  const { api } = await renderRoutes();
  api.places = [];

  await typeDestination("Zzyzx");

  expect(screen.getByText("No places found")).toBeVisible();
});

test("typing can continue past the NSW-only message", async () => {
  const { api } = await renderRoutes();
  api.failRequests("GET /places", { status: 422, code: "outside_nsw" });
  await typeDestination("Melbourne");
  expect(screen.getByText(NSW_ONLY)).toBeVisible();
  api.clearFailures();

  await typePlace("Destination", "Melbourne Street");

  expect(screen.getByLabelText("Suggestions")).toBeVisible();
});

test("suggestions can be retried after reconnecting", async () => {
  const { services } = await renderRoutes();
  await setOnline(services, false);
  await typeDestination("Parra");
  expect(screen.getByText("You're offline")).toBeVisible();
  await setOnline(services, true);

  await pressControl("Try again");
  await advanceTime(200);

  expect(screen.getByLabelText("Suggestions")).toBeVisible();
});

test("the return key finds routes to the best match of the typed text", async () => {
  await renderRoutes();
  await typeDestination("parra");

  fireEvent(screen.getByLabelText("Destination"), "submitEditing");
  await advanceTime();

  expect(screen.getByLabelText(/to Parramatta$/)).toBeVisible();
  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("a long press on the map sets the destination", async () => {
  await renderRoutes();
  const point = { lat: -33.9, lon: 151.2 };

  fireEvent(screen.getByTestId("map"), "longPress", point);

  expect(screen.getByLabelText("Destination")).toHaveDisplayValue(
    "Dropped pin",
  );
  expect(screen.getByTestId("map").props.markers[0]).toMatchObject({
    kind: "destination",
    point,
  });
});

test("panning the map closes the suggestions and keeps the text", async () => {
  await renderRoutes();
  await typeDestination("Parra");

  fireEvent(screen.getByTestId("map"), "pan");

  expect(screen.queryByLabelText("Suggestions")).toBeNull();
  expect(screen.getByLabelText("Destination")).toHaveDisplayValue("Parra");
});

test("a cleared field offers the recent places", async () => {
  await renderRoutes();
  await findRoutesToParramatta();
  await pressControl(/^Edit trip/);

  await pressControl("Clear Destination");
  await pressControl("Parramatta, Suburb");

  expect(screen.getByLabelText("Destination")).toHaveDisplayValue(
    PARRAMATTA.name,
  );
});

test("one tap on Home finds routes to it", async () => {
  const { api } = await renderRoutes();
  await setHome();

  await pressControl("Home");

  const [{ params }] = api.listRequests("GET /routes");
  expect(params.to).toContain(String(REDFERN_STATION.lon));
  expect(screen.getByLabelText(/to Home$/)).toBeVisible();
});

test("Work can be set to the current location", async () => {
  await renderRoutes();
  await pressControl("Set Work");

  await pressControl("Current location");

  expect(screen.getByRole("button", { name: "Work" })).toBeVisible();
});

test("Home can be changed", async () => {
  await renderRoutes();
  await setHome();
  await openHomeEditor();

  await typePlace("Your home address", "Parra");
  await pressControl(/^Parramatta/);

  expect(screen.getByLabelText("Home, Parramatta")).toBeVisible();
});

test("Home can be removed", async () => {
  await renderRoutes();
  await setHome();
  await openHomeEditor();

  await pressControl(/^Remove Home/);
  await pressControl("Back");

  expect(screen.getByRole("button", { name: "Set Home" })).toBeVisible();
});

if (Platform.OS === "android") {
  test("the back button steps from the results to the form, then to the map", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const pressBack = () => act(async () => addListener.mock.lastCall[1]());
    await renderRoutes();
    await findRoutesToParramatta();

    await pressBack();
    expect(screen.getByDisplayValue("Parramatta")).toBeVisible();

    await pressBack();
    expect(screen.getByRole("button", { name: "Where to?" })).toBeVisible();
  });
}
