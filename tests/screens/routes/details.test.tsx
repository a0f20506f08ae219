import { expect, test } from "@jest/globals";
import { screen } from "expo-router/testing-library";

import { advanceTime, pressControl } from "@/tests/support/account-steps";
import { createLessonFixture } from "@/tests/support/lesson-fixtures";
import {
  createManeuverFixture,
  createOptionFixture,
  createPlannerServices,
  createWarningFixture,
} from "@/tests/support/planner-fixtures";
import {
  findRoutesToParramatta,
  renderRoutes,
} from "@/tests/support/planner-screen-steps";
import { renderApp } from "@/tests/support/render-app";

async function openDetails(overrides = {}, services = createPlannerServices()) {
  services.http.routes = [createOptionFixture("easy", overrides)];
  await renderRoutes({ services });
  await findRoutesToParramatta();
  await pressControl("Details");
  return services;
}

test("gives the length of each road type", async () => {
  await openDetails();

  expect(screen.getByText("Cycleway")).toBeVisible();
  expect(screen.getByText("9.0 km")).toBeVisible();
});

test("describes the elevation profile", async () => {
  await openDetails();

  expect(screen.getByLabelText("Elevation between 8 m and 30 m")).toBeVisible();
});

test("shows no elevation or climb where there is no data", async () => {
  await openDetails({ ascent_m: null, elevation_profile: [] });

  expect(screen.queryByText(/Elevation|climb/)).toBeNull();
});

test("names the streets of a warning", async () => {
  const street_names = ["Hill Road", "Queens Road"];

  await openDetails({
    warnings: [createWarningFixture("busy_road", { street_names })],
  });

  expect(screen.getByText("Busy road for 300 m")).toBeVisible();
  expect(screen.getByText("Hill Road, Queens Road")).toBeVisible();
});

test("lists the turns up to the destination", async () => {
  await openDetails();

  expect(screen.getByText("Turn left onto Hill Road")).toBeVisible();
  expect(screen.getByText("Arrive at Parramatta")).toBeVisible();
});

test("mounts only part of a list of 1,000 turns", async () => {
  const maneuvers = Array.from({ length: 1000 }, () => createManeuverFixture());
  await openDetails({ maneuvers });

  await pressControl(/^See all/);

  const rowCount = screen.getAllByText("Turn left onto Hill Road").length;
  expect(rowCount).toBeGreaterThan(3);
  expect(rowCount).toBeLessThan(50);
});

test("links to a lesson for a feature of the route", async () => {
  const services = createPlannerServices();
  const lesson = createLessonFixture("Roundabouts", {
    route_features: ["roundabout"],
  });
  services.http.lessons = [lesson];
  await openDetails({ features: ["roundabout"] }, services);

  await pressControl(/^Roundabouts/);

  expect(screen).toHavePathname(`/lessons/${lesson.id}`);
});

test("exports the route as GPX", async () => {
  const { sharing } = await openDetails();

  await pressControl("Export GPX");

  expect(sharing.sharedFiles[0].name).toMatch(/easy.route.to.parramatta\.gpx/i);
});

test("a link with no route opens the Routes tab", async () => {
  await renderApp({ url: "/route-details" });
  await advanceTime();

  expect(screen.getByRole("button", { name: "Where to?" })).toBeVisible();
});
