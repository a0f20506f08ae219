import type { SpeechService } from "@/lib/services";
import { create } from "zustand";

export const useSpokenText = create<string | null>(() => null);

/** Shows each spoken prompt beside the phone. */
export const previewSpeech: SpeechService = {
  speakText: (text) => useSpokenText.setState(text),
  stopSpeaking: () => useSpokenText.setState(null),
};
