import { expect, test } from "vitest";

import { describeManeuver } from "@/lib/guidance/maneuver-text";

const LEFT_TURN = {
  kind: "left",
  street_name: "O'Connell Street",
  road_type: "quiet",
  roundabout_exit: null,
};

test.each([
  [
    { road_type: "cycleway", street_name: "Pacific Highway" },
    "Turn left onto the path along Pacific Highway",
  ],
  [
    { road_type: "cycleway", street_name: "Bridge Road" },
    "Turn left onto the path along Bridge Road",
  ],
  [
    { road_type: "cycleway", street_name: "Kent Street Cycleway" },
    "Turn left onto Kent Street Cycleway",
  ],
  [
    { road_type: "cycleway", street_name: "Gladesville Bridge" },
    "Turn left onto the path along Gladesville Bridge",
  ],
  [{}, "Turn left onto O'Connell Street"],
  [{ kind: "depart" }, "Start riding on O'Connell Street"],
  [
    { kind: "slight_right", street_name: null, road_type: "cycleway" },
    "Bear right onto the bike path",
  ],
  [
    { kind: "roundabout", roundabout_exit: 2 },
    "Take the 2nd exit at the roundabout onto O'Connell Street",
  ],
  [
    { street_name: null, road_type: "walk" },
    "Turn left onto the footpath and walk your bike",
  ],
  [
    { kind: "depart", road_type: "walk" },
    "Start on the footpath along O'Connell Street and walk your bike",
  ],
  [{ kind: "arrive", road_type: "walk" }, "Arrive at your destination"],
])("words %j as %j", (overrides, sentence) => {
  expect(describeManeuver({ ...LEFT_TURN, ...overrides }).sentence).toBe(
    sentence,
  );
});

test("separates the action from its target for the banner", () => {
  expect(describeManeuver(LEFT_TURN)).toMatchObject({
    action: "Turn left",
    target: "O'Connell Street",
  });
});

test("words the target of a turn onto an unnamed road as a phrase", () => {
  const turn = { ...LEFT_TURN, street_name: null, road_type: "moderate" };

  expect(describeManeuver(turn).target).toBe("Onto the road");
});

test("names the destination on arrival", () => {
  expect(describeManeuver({ ...LEFT_TURN, kind: "arrive" }, "Manly")).toEqual({
    action: "Arrive",
    target: "Manly",
    sentence: "Arrive at Manly",
  });
});
