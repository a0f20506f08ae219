import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "@/lib/services";

const TAG = "ride";

export const keepAwake: KeepAwakeService = {
  setEnabled(isEnabled) {
    const change = isEnabled
      ? activateKeepAwakeAsync(TAG)
      : deactivateKeepAwake(TAG);
    // Android rejects both calls once the activity is destroyed.
    change.catch((error: unknown) =>
      console.warn(`Keep-awake isEnabled=${isEnabled} failed`, error),
    );
  },
};
