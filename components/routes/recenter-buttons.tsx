import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { MapButton } from "@/components/map/map-button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { SPACING } from "@/constants/theme";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useAppCore } from "@/hooks/use-app-core";
import { useLocationPermission } from "@/hooks/use-location";
import { canLocate } from "@/lib/location/location-service";

import { MapChip } from "./map-chip";

/** Centres the map on the rider. Without the permission, it asks for it or explains how to grant it. */
export function LocateButton(): ReactNode {
  const { t } = useTranslation();
  const { location, plannerCamera } = useAppCore();
  const permission = useLocationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    plannerCamera.recenterMap();
    if (permission === "not-asked") void location.requestPermission();
    else setIsSheetOpen(!canLocate(permission));
  }

  if (permission === "not-asked")
    return (
      <View style={[styles.button, styles.chip]}>
        <MapChip
          icon="crosshairs-gps"
          label={t("routes.useLocation")}
          onPress={handlePress}
        />
      </View>
    );
  return (
    <>
      <MapButton
        icon={canLocate(permission) ? "crosshairs-gps" : "crosshairs-off"}
        label={t("common.map.recentre")}
        onPress={handlePress}
        style={styles.button}
      />
      {isSheetOpen && (
        <LocationOffSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function LocationOffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { location } = useAppCore();

  function openSettings(): void {
    onClose();
    void location.openSettings();
  }

  return (
    <ConfirmSheet
      title={t("routes.locationOff.title")}
      message={t("routes.locationOff.message")}
      confirm={{ label: t("common.openSettings"), onPress: openSettings }}
      cancelLabel={t("common.cancel")}
      onCancel={onClose}
    />
  );
}

/** Fits the routes again. It appears once the rider has moved the map away from them. */
export function FitRoutesButton(): ReactNode {
  const { t } = useTranslation();
  const { plannerCamera } = useAppCore();
  const hasMoved = useStore(plannerCamera.store, ({ camera }) => !camera);
  const hasRoutes = usePlanner(({ search }) => search?.status === "found");

  if (!hasMoved || !hasRoutes) return null;
  return (
    <MapButton
      icon="arrow-expand-all"
      label={t("common.map.recentre")}
      onPress={() => plannerCamera.recenterMap()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom margins clear the map provider's logo and, for the wider chip, the data credit above it.
  button: {
    alignSelf: "flex-end",
    marginTop: "auto",
    marginBottom: SPACING.xxl,
  },
  chip: { marginBottom: 2 * SPACING.xxl },
});
