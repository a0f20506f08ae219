import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "./use-theme";

export interface PullToRefresh {
  /** True only during a refresh that the rider started. */
  isRefreshing: boolean;
  startRefresh: () => void;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** `refresh` must not reject. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): PullToRefresh {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refresh().then(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
  return { isRefreshing, startRefresh, refreshControl };
}
