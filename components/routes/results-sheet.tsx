import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useFailureAction } from "@/hooks/routes/use-failure-action";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useRouteSelection } from "@/hooks/routes/use-route-selection";
import { useAppCore } from "@/hooks/use-app-core";
import { useTheme } from "@/hooks/use-theme";
import {
  isRequestFailure,
  type SearchFailure,
} from "@/lib/routes/search-failure";

import { FailureMessage } from "./failure-message";
import { MapSheet } from "./map-sheet";
import { RouteOptionsSheet } from "./route-options-sheet";
import { StatusMessage } from "./status-message";

export function ResultsSheet(): ReactNode {
  const search = usePlanner((state) => state.search);
  const { selectedOption } = useRouteSelection();

  if (selectedOption)
    return <RouteOptionsSheet selectedOption={selectedOption} />;
  if (search?.status === "failed")
    return <FailureSheet failure={search.failure} />;
  return <LoadingSheet />;
}

function LoadingSheet(): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const { colors } = useTheme();

  return (
    <MapSheet
      contentContainerStyle={styles.message}
      primary={{
        label: t("common.cancel"),
        variant: "secondary",
        onPress: () => planner.goBack(),
      }}
    >
      <StatusMessage
        graphic={
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        }
        title={t("routes.loading.title")}
        message={t("routes.loading.message")}
      />
    </MapSheet>
  );
}

function FailureSheet({ failure }: { failure: SearchFailure }): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const endpointName = usePlanner((state) => state.activeEndpoint);
  const action = useFailureAction(failure, () => void planner.findRoutes());
  const changeAction = {
    label: t(`routes.endpoint.${endpointName}.change`),
    onPress: () => planner.editEndpoint(endpointName),
  };
  const buttons =
    action && isRequestFailure(failure)
      ? { primary: action }
      : { primary: changeAction, secondary: action };

  return (
    <MapSheet contentContainerStyle={styles.message} {...buttons}>
      <FailureMessage failure={failure} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACING.sm },
});
