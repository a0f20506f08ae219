import { useEffect } from "react";

import { useServices } from "./use-services";
import { useSetting } from "./use-setting";

/** Applies the appearance setting to the views that the system draws, such as dialogs and the keyboard. */
export function useSystemAppearance(): void {
  const { systemAppearance } = useServices();
  const [appearance] = useSetting("appearance");

  useEffect(() => {
    systemAppearance.overrideScheme(
      appearance === "system" ? null : appearance,
    );
  }, [appearance, systemAppearance]);
}
