import { AppState } from "react-native";

import type { LifecycleService } from "@/lib/services";

export const lifecycle: LifecycleService = {
  subscribe(listener) {
    listener(AppState.currentState === "active");
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
