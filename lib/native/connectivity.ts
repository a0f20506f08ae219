import { addEventListener, configure } from "@react-native-community/netinfo";

import type { ConnectivityService } from "@/lib/services";

// The default reachability test sends requests to a Google host.
configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  // `isConnected` is null while unknown. That counts as online, so that requests are attempted.
  subscribe: (listener) =>
    addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
