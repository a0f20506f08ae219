import type { SpeechService } from "@/lib/services";

export class FakeSpeech implements SpeechService {
  readonly spokenTexts: string[] = [];
  isSpeaking = false;

  speakText(text: string): void {
    this.spokenTexts.push(text);
    this.isSpeaking = true;
  }

  stopSpeaking(): void {
    this.isSpeaking = false;
  }
}
