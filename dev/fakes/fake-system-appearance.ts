import type { ColorScheme } from "@/constants/theme";
import type { SystemAppearanceService } from "@/lib/services";

export class FakeSystemAppearance implements SystemAppearanceService {
  scheme: ColorScheme | null = null;

  overrideScheme(scheme: ColorScheme | null): void {
    this.scheme = scheme;
  }
}
