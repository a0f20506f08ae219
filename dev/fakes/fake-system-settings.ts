import type { SystemSettingsService } from "@/lib/services";

export class FakeSystemSettings implements SystemSettingsService {
  readonly openedPages: ("app" | "location" | "battery")[] = [];

  openAppSettings = async (): Promise<void> =>
    void this.openedPages.push("app");
  openLocationSettings = async (): Promise<void> =>
    void this.openedPages.push("location");
  openBatterySettings = async (): Promise<void> =>
    void this.openedPages.push("battery");
}
