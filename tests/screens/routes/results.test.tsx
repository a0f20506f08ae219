import { expect, test } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { THEMES } from "@/constants/theme";
import {
  advanceTime,
  pressControl,
  setOnline,
} from "@/tests/support/account-steps";
import {
  createOptionFixture,
  createWarningFixture,
  REDFERN_STATION,
  reportPosition,
} from "@/tests/support/planner-fixtures";
import {
  findRoutesToParramatta,
  getSelectedCard,
  renderRoutes,
  typeDestination,
  typePlace,
} from "@/tests/support/planner-screen-steps";

const { colors } = THEMES.light;

function getMapProps() {
  return screen.getByTestId("map").props;
}

test("highlights the card for the rider's ability", async () => {
  await renderRoutes({ profile: { ability: "intermediate" } });

  await findRoutesToParramatta();

  expect(getSelectedCard()).toHaveAccessibleName(
    "Balanced, Intermediate, Suits you, 1 h 30 min, 24.0 km, 185 m climb, No riding on busy roads",
  );
});

test("selects easy for a guest, with no claim that it suits them", async () => {
  await renderRoutes();

  await findRoutesToParramatta();

  expect(getSelectedCard()).toHaveAccessibleName(/^Easy/);
  expect(screen.queryByText("Suits you")).toBeNull();
});

test("the easy card states its warnings", async () => {
  const { api } = await renderRoutes();
  const warnings = [
    createWarningFixture("busy_road"),
    createWarningFixture("steps"),
  ];
  api.routes = [createOptionFixture("easy", { warnings })];

  await findRoutesToParramatta();

  expect(
    within(getSelectedCard()).getByText("Busy road 300 m · Steps"),
  ).toBeVisible();
});

test("tapping a card draws its line on top, coloured by road type", async () => {
  const { api } = await renderRoutes();
  api.routes[2].road_segments[1].road_type = "busy";
  await findRoutesToParramatta();

  await pressControl(/^Direct/, "radio");

  expect(getMapProps().lines.slice(-2)).toMatchObject([
    { color: colors.roadCycleway },
    { color: colors.roadBusy },
  ]);
});

test("tapping a line selects its card", async () => {
  await renderRoutes();
  await findRoutesToParramatta();
  const line = getMapProps().lines.find(({ id }) => id === "direct-id");

  act(() => line.onPress());

  expect(getSelectedCard()).toHaveAccessibleName(/^Direct/);
});

test("a GPS fix moves the position marker and renders no card or line again", async () => {
  const { services } = await renderRoutes();
  await findRoutesToParramatta();
  const { lines, camera } = getMapProps();
  const cardProps = getSelectedCard().props;

  act(() => reportPosition(services, { origin: REDFERN_STATION }));

  expect(getMapProps().markers.at(-1).point.lat).toBe(REDFERN_STATION.lat);
  expect(getMapProps().lines).toBe(lines);
  expect(getMapProps().camera).toBe(camera);
  expect(getSelectedCard().props).toBe(cardProps);
});

test("Ride this route opens Record with the selected route attached", async () => {
  const { core } = await renderRoutes({ profile: { ability: "beginner" } });
  await findRoutesToParramatta();
  await pressControl(/^Balanced/, "radio");

  await pressControl("Ride this route");

  expect(screen.getByRole("tab", { name: "Record" })).toBeSelected();
  expect(core.routeAttachment.store.getState().route).toMatchObject({
    option: { label: "balanced" },
    destinationName: "Parramatta",
  });
});

test("a loading search can be cancelled", async () => {
  const { api } = await renderRoutes();
  api.holdResponses("GET /routes");
  await findRoutesToParramatta();

  await pressControl("Cancel");

  expect(screen.getByRole("button", { name: "Find routes" })).toBeEnabled();
});

test("says when there is no route", async () => {
  const { api } = await renderRoutes();
  api.routes = [];

  await findRoutesToParramatta();

  expect(screen.getByText("No bike route found")).toBeVisible();
});

test("an offline search can be retried after reconnecting", async () => {
  const { services } = await renderRoutes();
  await typeDestination("Parra");
  await setOnline(services, false);
  fireEvent(screen.getByLabelText("Destination"), "submitEditing");
  await advanceTime();
  expect(screen.getByText("You're offline")).toBeVisible();
  await setOnline(services, true);

  await pressControl("Try again");

  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("a search can be retried after its 15 s timeout", async () => {
  const { api } = await renderRoutes();
  api.failRequests("GET /routes", "timeout", { count: 1 });
  await findRoutesToParramatta();
  await advanceTime(15_000);

  await pressControl("Try again");

  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("a rider outside NSW gets routes by typing a start", async () => {
  const { api } = await renderRoutes();
  api.failRequests("GET /routes", { status: 422, code: "outside_nsw" });
  await findRoutesToParramatta();
  api.clearFailures();

  await pressControl("Type a start");
  await typePlace("Start", "Red");
  await pressControl(/^Redfern Station/);
  await pressControl("Find routes");

  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("the search resumes when location is granted in Settings", async () => {
  const { services } = await renderRoutes({ permission: "not-asked" });
  services.location.permissionAfterRequest = "denied";
  await findRoutesToParramatta();

  await pressControl("Open Settings");
  services.location.setPermission("while-using");
  await advanceTime(5000);
  await act(async () => reportPosition(services));

  expect(screen.getAllByRole("radio")).toHaveLength(3);
});
