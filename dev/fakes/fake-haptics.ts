import type { HapticKind, HapticsService } from "@/lib/services";

export class FakeHaptics implements HapticsService {
  readonly playedKinds: HapticKind[] = [];

  playFeedback(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
