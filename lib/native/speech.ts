import { Mutex } from "async-mutex";
import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { speak, stop } from "expo-speech";
import { Platform } from "react-native";

import { i18n } from "@/lib/i18n";
import type { SpeechService } from "@/lib/services";

const mutex = new Mutex();
let currentUtterance: { text: string } | null = null;

function enqueueOperation(operation: () => Promise<void>): void {
  // iOS refuses to activate the audio session during a phone call, which is no time to speak.
  mutex
    .runExclusive(operation)
    .catch((error: unknown) => console.warn("Speech failed", error));
}

/**
 * expo-speech uses the app's iOS audio session and never configures it. The default session is
 * silenced by the lock screen and the silent switch, and it stops the rider's music.
 */
async function activateAudioSession(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  });
  await setIsAudioActiveAsync(true);
}

/** Music stays ducked until the session is deactivated. */
async function endUtterance(): Promise<void> {
  currentUtterance = null;
  if (Platform.OS === "ios") await setIsAudioActiveAsync(false);
}

async function startUtterance(text: string): Promise<void> {
  const utterance = { text };
  const handleEnd = (): void =>
    enqueueOperation(async () => {
      if (currentUtterance === utterance) await endUtterance();
    });

  await stop();
  await activateAudioSession();
  currentUtterance = utterance;
  speak(text, {
    language: i18n.language,
    onDone: handleEnd,
    onStopped: handleEnd,
    onError: handleEnd,
  });
}

export const speech: SpeechService = {
  speakText: (text) => enqueueOperation(() => startUtterance(text)),
  stopSpeaking: () => enqueueOperation(stop),
};
