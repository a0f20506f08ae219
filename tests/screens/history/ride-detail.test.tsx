import { describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  enterText,
  pressControl,
  setOnline,
} from "@/tests/support/account-steps";
import { getRideCards, renderHistory } from "@/tests/support/history-steps";
import { renderApp } from "@/tests/support/render-app";
import { createRideFixture } from "@/tests/support/ride-fixtures";

const SHORT_RIDE = createRideFixture({
  title: "Shops",
  distance_m: 2000,
  moving_seconds: 600,
});

async function renderRide(overrides = {}, profile = undefined) {
  const ride = createRideFixture(overrides);
  const app = await renderHistory([ride, SHORT_RIDE], { profile });
  await pressControl(/^Morning ride/);
  return { ...app, ride };
}

async function editTitle(title) {
  await pressControl("Rename ride");
  await enterText("Ride title", title);
}

async function confirmDeletion() {
  await pressControl("Delete ride");
  await pressControl("Delete");
}

function fillStorage({ keyValueStore, fileStore }) {
  jest
    .spyOn(keyValueStore, "setItem")
    .mockRejectedValue(new Error("Storage is full"));
  jest
    .spyOn(fileStore, "write")
    .mockRejectedValue(new Error("Storage is full"));
}

describe("figures", () => {
  test("shows those of the summary, and the elapsed time", async () => {
    await renderRide({ elapsed_seconds: 2700, is_weight_assumed: true });

    for (const label of [
      "Distance 12.0 km",
      "Moving time 40:00",
      "Avg speed 18.0 km/h",
      "Elapsed time 45:00",
      "Stopped 5:00",
      "Calories 317 kcal estimate",
      "CO₂ saved 2.04 kg",
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("expands the splits in the rider's units", async () => {
    await renderRide({}, { units: "mi" });

    await pressControl("See all 8");

    expect(screen.getByLabelText("7.5 mi, 11.2 mph, 2:27")).toBeOnTheScreen();
  });

  test("pages the splits of a 1,000 km ride", async () => {
    await renderRide({ distance_m: 1_000_000, moving_seconds: 200_000 });

    await pressControl("See more");

    expect(screen.getAllByText("3:20")).toHaveLength(65);
  });

  test("compares a personal best with the next best", async () => {
    await renderRide();

    expect(screen.getByText("12.0 km · next best 2.0 km")).toBeOnTheScreen();
  });

  test("explains the missing chart of a ride with no optional fields", async () => {
    await renderRide({
      elapsed_seconds: null,
      is_weight_assumed: null,
      segment_start_indices: null,
      time_offsets_s: null,
      distance_offsets_m: null,
      moving_offsets_s: null,
    });

    expect(screen.getByText("No speed chart or splits")).toBeOnTheScreen();
  });
});

describe("track", () => {
  test("opens on a map that the rider can move", async () => {
    await renderRide();

    await pressControl("Explore the map");

    expect(screen.getByTestId("map").props.isInteractive).toBe(true);
  });

  test("also opens on a tap on its preview", async () => {
    await renderRide();

    fireEvent.press(screen.getByTestId("map"));

    expect(screen.getByTestId("map").props.isInteractive).toBe(true);
  });

  test("is reported missing until a pull restores its file", async () => {
    const { services } = await renderHistory([createRideFixture()]);
    services.fileStore.files.clear();
    await setOnline(services, false);

    await pressControl(/^Morning ride/);
    await advanceTime();
    expect(screen.getByText("The track isn’t on this phone")).toBeOnTheScreen();

    await setOnline(services, true);
    expect(screen.getByText("Top 18.0 km/h")).toBeOnTheScreen();
  });
});

describe("rename", () => {
  test("shows the new title in History", async () => {
    await renderRide();

    await editTitle("  Bay   Run ");
    await pressControl("Save");
    await pressControl("Back");

    expect(screen.getByRole("button", { name: /^Bay Run,/ })).toBeOnTheScreen();
  });

  test("asks before dismissing an edited title", async () => {
    await renderRide();

    await editTitle("Bay Run");
    await pressControl("Close");

    expect(screen.getByText("Save the new title?")).toBeOnTheScreen();
  });

  test("keeps the typed title if storage is full", async () => {
    fillStorage((await renderRide()).services);

    await editTitle("Bay Run");
    await pressControl("Save");

    expect(screen.getByText("Couldn’t save to this phone")).toBeOnTheScreen();
    expect(screen.getByLabelText("Ride title")).toHaveDisplayValue("Bay Run");
  });
});

describe("delete", () => {
  test("returns to History without the ride", async () => {
    await renderRide();

    await confirmDeletion();

    expect(getRideCards()).toHaveLength(1);
  });

  test("can be cancelled", async () => {
    await renderRide();

    await pressControl("Delete ride");
    await pressControl("Keep ride");
    await pressControl("Back");

    expect(getRideCards()).toHaveLength(2);
  });

  test("reports a failure", async () => {
    fillStorage((await renderRide()).services);

    await confirmDeletion();

    expect(screen.getByText("Couldn’t save to this phone")).toBeOnTheScreen();
  });

  test("also removes the exported copy of the track", async () => {
    const { services } = await renderRide();
    await pressControl("Export GPX");

    await confirmDeletion();

    expect([...services.fileStore.files.keys()].join()).not.toContain(".gpx");
  });
});

describe("export", () => {
  test("uses the title of a rename", async () => {
    const { services } = await renderRide();
    await editTitle("Bay Run");
    await pressControl("Save");

    await pressControl("Export GPX");

    expect(services.sharing.sharedFiles).toMatchObject([
      { name: "2027-01-05-Bay-Run.gpx" },
    ]);
  });

  test("reports a failure", async () => {
    fillStorage((await renderRide()).services);

    await pressControl("Export GPX");

    expect(screen.getByText("Couldn’t export the file")).toBeOnTheScreen();
  });
});

describe("a ride that is not on the phone", () => {
  test("replaces an open ride that another phone deletes", async () => {
    const { services, rider, ride } = await renderRide();

    services.http.getAccount().deleteRide(ride.id);
    await act(() => rider.sync.syncNow());

    expect(screen.getByText("This ride isn’t here")).toBeOnTheScreen();
  });

  test("leads from a link to History", async () => {
    await renderHistory([SHORT_RIDE], { url: "/rides/unknown" });

    await pressControl("Go to History");

    expect(getRideCards()).toHaveLength(1);
  });

  test("asks a guest to sign in", async () => {
    await renderApp({ url: "/rides/unknown" });

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});
