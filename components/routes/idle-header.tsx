import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { TabHeader } from "@/components/shell/tab-header";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SIZE, SPACING } from "@/constants/theme";
import { useSavedPlaces } from "@/hooks/routes/use-saved-places";
import { useAppCore } from "@/hooks/use-app-core";
import {
  createShortcutPlace,
  SHORTCUT_NAMES,
  type ShortcutName,
} from "@/lib/routes/place";

import { MapChip } from "./map-chip";
import { PLACE_ICONS } from "./place-icons";
import { StorageErrorNotice } from "./storage-error-notice";

export function IdleHeader(): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();

  return (
    <>
      <TabHeader title={t("common.tabs.routes")} hasDivider />
      <View style={styles.controls}>
        <MapPanel
          aria-label={t("routes.whereTo")}
          onPress={() => planner.editEndpoint("destination")}
          style={styles.search}
        >
          <Icon name="magnify" size={24} color="accent" />
          <AppText variant="row">{t("routes.whereTo")}</AppText>
        </MapPanel>
        <View style={styles.chips}>
          {SHORTCUT_NAMES.map((name) => (
            <ShortcutChip key={name} name={name} />
          ))}
        </View>
        <StorageErrorNotice />
      </View>
    </>
  );
}

function ShortcutChip({ name }: { name: ShortcutName }): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const place = useSavedPlaces().places[name];

  function handlePress(): void {
    if (!place) return planner.editShortcut(name);
    planner.choosePlace(createShortcutPlace(name, place));
    void planner.findRoutes();
  }

  return (
    <MapChip
      icon={PLACE_ICONS[name]}
      label={t(
        place ? `routes.placeKind.${name}` : `routes.shortcut.${name}.set`,
      )}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "box-none",
  },
  search: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.cardGap,
    minHeight: SIZE.button,
    paddingVertical: SPACING.sm,
  },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
});
