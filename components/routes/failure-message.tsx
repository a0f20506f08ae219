import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { TextLink } from "@/components/ui/text-link";
import { SPACING } from "@/constants/theme";
import { useFailureAction } from "@/hooks/routes/use-failure-action";
import type { SearchFailure } from "@/lib/routes/search-failure";

import { StatusMessage } from "./status-message";

const FAILURE_ICONS: Record<SearchFailure, IconName> = {
  offline: "wifi-off",
  timeout: "timer-sand",
  rate_limited: "timer-sand",
  server_error: "cloud-alert",
  location_off: "crosshairs-off",
  location_approximate: "crosshairs-question",
  location_unknown: "crosshairs-question",
  location_outside_nsw: "map-marker-off",
  outside_nsw: "map-marker-off",
  no_place: "map-search",
  same_place: "map-marker-multiple",
  no_route: "map-marker-question",
};

interface FailureMessageProps extends PropsWithChildren {
  failure: SearchFailure;
}

export function FailureMessage({
  failure,
  children,
}: FailureMessageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      graphic={<IconTile icon={FAILURE_ICONS[failure]} tone="warning" />}
      title={t(`routes.failure.${failure}.title`)}
      message={t(`routes.failure.${failure}.message`)}
    >
      {children}
    </StatusMessage>
  );
}

interface FailureRowProps {
  failure: SearchFailure;
  onRetry?: () => void;
}

/** A failure inside a list of places. */
export function FailureRow({ failure, onRetry }: FailureRowProps): ReactNode {
  const action = useFailureAction(failure, onRetry);
  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      <FailureMessage failure={failure}>
        {action && <TextLink {...action} />}
      </FailureMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.card },
  rowWithAction: { paddingBottom: 0 },
});
