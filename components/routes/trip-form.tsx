import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { OVERLAY_SHADOW, SPACING } from "@/constants/theme";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useAppCore } from "@/hooks/use-app-core";
import { useIsCompact } from "@/hooks/use-is-compact";
import { type EndpointName, getEndpointText, isBlank } from "@/lib/routes/trip";

import { FieldPanel } from "./field-panel";
import { PlaceField } from "./place-field";

export function TripForm(): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();

  return (
    <FieldPanel
      action={{
        icon: "swap-vertical",
        label: t("routes.swap"),
        onPress: () => planner.swapEndpoints(),
      }}
    >
      <EndpointField name="start" />
      <EndpointField name="destination" />
    </FieldPanel>
  );
}

function EndpointField({ name }: { name: EndpointName }): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const endpoint = usePlanner((state) => state.trip[name]);
  const isActive = usePlanner((state) => state.activeEndpoint === name);
  const isEditing = usePlanner((state) => state.isEditing);

  return (
    <PlaceField
      label={t(`routes.endpoint.${name}.label`)}
      placeholder={t(`routes.endpoint.${name}.placeholder`)}
      icon={name === "start" ? "record-circle-outline" : "flag-checkered"}
      iconColor={endpoint.kind === "current-location" ? "routeAhead" : "accent"}
      value={getEndpointText(endpoint)}
      selectTextOnFocus={endpoint.kind !== "text"}
      isActive={isActive}
      isEditing={isActive && isEditing}
      onFocus={() => planner.editEndpoint(name)}
      onChangeText={(text) => planner.setEndpointText(name, text)}
      // The keyboard stays open if an endpoint is still blank.
      submitBehavior="submit"
      onSubmitEditing={() => void planner.findRoutes()}
    />
  );
}

export function FindRoutesButton(): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const endpoint = usePlanner((state) => state.trip[state.activeEndpoint]);
  const isEditing = usePlanner((state) => state.isEditing);
  const isCompact = useIsCompact();
  const hasSuggestions =
    isEditing && endpoint.kind === "text" && !isBlank(endpoint);

  // Above a short phone's keyboard, the suggestions need this space. The return key searches too.
  if (isCompact && hasSuggestions) return null;
  return (
    <Button
      style={styles.button}
      label={t("routes.findRoutes")}
      icon="directions"
      isDisabled={isBlank(endpoint)}
      onPress={() => void planner.findRoutes()}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.cardGap,
    boxShadow: OVERLAY_SHADOW,
  },
});
