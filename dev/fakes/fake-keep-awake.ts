import type { KeepAwakeService } from "@/lib/services";

export class FakeKeepAwake implements KeepAwakeService {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
