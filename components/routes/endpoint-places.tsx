import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/divider";
import { TextLink } from "@/components/ui/text-link";
import { SPACING } from "@/constants/theme";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useSavedPlaces } from "@/hooks/routes/use-saved-places";
import { useAppCore } from "@/hooks/use-app-core";
import { useLocationPermission } from "@/hooks/use-location";
import { findPermissionFailure } from "@/lib/routes/current-position";
import {
  createShortcutPlace,
  SHORTCUT_NAMES,
  type ShortcutName,
} from "@/lib/routes/place";
import { describeAddress, describePlaceKind } from "@/lib/routes/route-text";
import { CURRENT_LOCATION } from "@/lib/routes/trip";

import { FailureRow } from "./failure-message";
import { PLACE_ICONS } from "./place-icons";
import { PlacePanel } from "./place-panel";
import { PlaceRow } from "./place-row";
import { StorageErrorNotice } from "./storage-error-notice";

/** The places on offer for the active endpoint. */
export function EndpointPlaces(): ReactNode {
  const activeEndpoint = usePlanner((state) => state.activeEndpoint);
  const endpoint = usePlanner((state) => state.trip[activeEndpoint]);

  return (
    <PlacePanel
      key={activeEndpoint}
      text={endpoint.kind === "text" ? endpoint.text : ""}
    >
      <StorageErrorNotice />
      {activeEndpoint === "start" && <CurrentLocationRow />}
      {SHORTCUT_NAMES.map((name) => (
        <ShortcutRow key={name} name={name} />
      ))}
      <RecentPlaces />
    </PlacePanel>
  );
}

function CurrentLocationRow(): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const failure = findPermissionFailure(useLocationPermission());

  if (failure)
    return (
      <>
        <FailureRow failure={failure} />
        <Divider />
      </>
    );
  return (
    <PlaceRow
      icon="crosshairs-gps"
      title={t("routes.currentLocation")}
      onPress={() => planner.chooseEndpoint(CURRENT_LOCATION)}
    />
  );
}

function ShortcutRow({ name }: { name: ShortcutName }): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const place = useSavedPlaces().places[name];

  if (!place) return null;
  return (
    <PlaceRow
      icon={PLACE_ICONS[name]}
      title={t(`routes.placeKind.${name}`)}
      subtitle={describeAddress(place)}
      action={{
        icon: "pencil",
        label: t(`routes.shortcut.${name}.change`),
        onPress: () => planner.editShortcut(name),
      }}
      onPress={() => planner.choosePlace(createShortcutPlace(name, place))}
    />
  );
}

function RecentPlaces(): ReactNode {
  const { t } = useTranslation();
  const { planner, savedPlaces } = useAppCore();
  const { recents } = useSavedPlaces().places;

  if (recents.length === 0) return null;
  return (
    <>
      <View style={styles.recentsHeader}>
        <AppText role="heading" variant="overline" color="muted">
          {t("routes.recents")}
        </AppText>
        <TextLink
          label={t("routes.clearRecents")}
          icon="close"
          onPress={() => void savedPlaces.clearRecents()}
        />
      </View>
      {recents.map((place) => (
        <PlaceRow
          key={place.id}
          icon="history"
          tone="neutral"
          title={place.name}
          subtitle={describePlaceKind(place)}
          onPress={() => planner.choosePlace(place)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  recentsHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.card,
  },
});
