import { expect, test } from "vitest";

import {
  CORNER,
  createFixesAlong,
  createGuidedPhone,
  createOptionAlong,
  DESTINATION,
  ONE_TURN_PATH,
  playPath,
  START,
} from "@/tests/support/guidance-steps";
import {
  launchHeadless,
  playFixesHeadless,
} from "@/tests/support/recording-steps";
import { installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

test("speaks the departure, each turn and the arrival once", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);

  await playPath(phone, [0, 2], ...ONE_TURN_PATH.slice(1));

  expect(phone.services.speech.spokenTexts).toEqual([
    "Start riding on the bike path",
    "In 200 metres, turn right onto Park Street",
    "In 50 metres, turn right onto Park Street",
    "In 200 metres, arrive at Redleaf Beach",
    "You’ve arrived at Redleaf Beach. Finish your ride when you’ve stopped.",
  ]);
});

test("speaks the arrival at a destination with no name", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  const option = createOptionAlong(ONE_TURN_PATH);
  await phone.core.routeAttachment.attachRoute({ option });

  await playPath(phone, ...ONE_TURN_PATH);

  expect(phone.services.speech.spokenTexts.at(-1)).toMatch(
    /^You’ve arrived at your destination\./,
  );
});

test("speaks feet to a rider who uses miles", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await phone.rider.profile.updateProfile({ units: "mi" });
  await playPath(phone, START, CORNER);
  expect(phone.services.speech.spokenTexts.at(-1)).toBe(
    "In 150 feet, turn right onto Park Street",
  );
});

test("joins two turns that are close together", async () => {
  const phone = await createGuidedPhone([
    START,
    CORNER,
    [30, 1000, "left", "Pitt Street"],
    [30, 1500],
  ]);
  await playPath(phone, [0, 2], [0, 962]);
  expect(phone.services.speech.spokenTexts.at(-1)).toBe(
    "In 50 metres, turn right onto Park Street, then turn left onto Pitt Street",
  );
});

test("says nothing of a turn that a late batch has already passed", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await phone.services.location.deliverFixes(
    createFixesAlong([START, CORNER, [100, 1000]]),
  );
  expect(phone.services.speech.spokenTexts).toEqual([]);
});

test("announces leaving and rejoining the route once each", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(
    phone,
    START,
    [0, 200],
    [150, 200],
    [150, 400],
    [0, 400],
    [0, 500],
  );
  expect(phone.services.speech.spokenTexts.slice(1)).toEqual([
    "You’re off the route.",
    "You’re back on the route.",
  ]);
});

test("says nothing while muted", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  phone.core.settings.setState({ isVoiceEnabled: false });
  await playPath(phone, ...ONE_TURN_PATH);
  expect(phone.services.speech.spokenTexts).toEqual([]);
});

test("muting interrupts the current prompt", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(phone, START, CORNER);
  phone.core.settings.setState({ isVoiceEnabled: false });
  expect(phone.services.speech.isSpeaking).toBe(false);
});

test("says nothing during a manual pause", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(phone, START, [0, 100]);
  await phone.core.recorder.pauseRide();
  await playPath(phone, [0, 100], [500, 100]);
  expect(phone.services.speech.spokenTexts).toEqual([
    "Start riding on the bike path",
  ]);
});

test("does not repeat the arrival after a relaunch", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(phone, ...ONE_TURN_PATH);
  await phone.launchApp();
  await phone.core.recorder.resumeRide();

  await playPath(phone, DESTINATION, [700, 1000]);

  expect(phone.services.speech.spokenTexts).toEqual([]);
});

test("says nothing from runtimes that restart every 3 s", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(phone, START, [0, 700]);

  const runtimes = await playFixesHeadless(
    phone,
    createFixesAlong([[0, 700], CORNER]),
  );

  expect(
    runtimes.flatMap(({ services }) => services.speech.spokenTexts),
  ).toEqual([]);
});

test("speaks turns from a background process that keeps running", async () => {
  const phone = await createGuidedPhone(ONE_TURN_PATH);
  await playPath(phone, START, [0, 700]);
  const process = launchHeadless(phone);

  await playPath(process, [0, 702], CORNER);

  expect(process.services.speech.spokenTexts).toEqual([
    "In 200 metres, turn right onto Park Street",
    "In 50 metres, turn right onto Park Street",
  ]);
});
