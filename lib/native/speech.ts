import { speak, stop } from "expo-speech";

import type { SpeechService } from "@/lib/services";

export const speech: SpeechService = {
  speakText(text) {
    void stop().then(() =>
      speak(text, { language: "en-AU", useApplicationAudioSession: false }),
    );
  },
  stopSpeaking: () => void stop(),
};
