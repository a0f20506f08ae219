import { useEffect } from "react";
import { useStore } from "zustand";

import { useAppCore } from "./use-app-core";
import { useServices } from "./use-services";

/** Applies the appearance setting to the views that the system draws, such as dialogs and the keyboard. */
export function useSystemAppearance(): void {
  const { systemAppearance } = useServices();
  const appearance = useStore(
    useAppCore().settings,
    (settings) => settings.appearance,
  );

  useEffect(() => {
    systemAppearance.overrideScheme(
      appearance === "system" ? null : appearance,
    );
  }, [appearance, systemAppearance]);
}
