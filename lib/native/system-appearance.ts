import { Appearance } from "react-native";

import type { SystemAppearanceService } from "@/lib/services";

export const systemAppearance: SystemAppearanceService = {
  overrideScheme: (scheme) =>
    Appearance.setColorScheme(scheme ?? "unspecified"),
};
