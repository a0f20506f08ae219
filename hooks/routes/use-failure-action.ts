import { useTranslation } from "react-i18next";

import { useAppCore } from "@/hooks/use-app-core";
import { isRetryable, type SearchFailure } from "@/lib/routes/search-failure";

/** Returns the action that can clear `failure` with no change to the search, if there is one. */
export function useFailureAction(
  failure: SearchFailure,
  onRetry?: () => void,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { location } = useAppCore();

  if (failure === "location_off" || failure === "location_approximate")
    return {
      label: t("common.openSettings"),
      onPress: () => void location.openSettings(),
    };
  if (onRetry && isRetryable(failure))
    return { label: t("common.retry"), onPress: onRetry };
}
