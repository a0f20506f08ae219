import { afterEach, expect, jest, test } from "@jest/globals";
import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { speak, stop } from "expo-speech";
import { Platform } from "react-native";

import { speech } from "@/lib/native/speech";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.useFakeTimers();

afterEach(() => void jest.resetAllMocks());

/** Returns the options that the engine received. */
async function speakText(text) {
  speech.speakText(text);
  await jest.runAllTimersAsync();
  return speak.mock.lastCall?.[1];
}

test("interrupts the previous text and speaks in Australian English", async () => {
  await speakText("Turn left");

  expect(speak.mock.calls).toMatchObject([
    ["Turn left", { language: "en-AU" }],
  ]);
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(
    speak.mock.invocationCallOrder[0],
  );
});

test("sets an audio mode that plays while locked and ducks music, on iOS only", async () => {
  await speakText("Turn left");

  const mode = {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  };
  expect(setAudioModeAsync.mock.calls).toEqual(
    Platform.select({ ios: [[mode]], android: [] }),
  );
});

test("releases the iOS audio session when the text ends", async () => {
  const { onDone } = await speakText("Turn left");

  onDone();
  await jest.runAllTimersAsync();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(
    Platform.select({ ios: [[true], [false]], android: [] }),
  );
});

test("keeps the audio session when one text interrupts another", async () => {
  const { onStopped } = await speakText("Turn left");
  await speakText("Turn right");

  onStopped();
  await jest.runAllTimersAsync();

  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test("speaks the next text after a failure", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  stop.mockRejectedValueOnce(new Error("The engine is unavailable"));

  await speakText("Turn left");
  await speakText("Turn right");

  expect(speak.mock.calls.map(([text]) => text)).toEqual(["Turn right"]);
});
