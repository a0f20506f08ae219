import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { usePlanner } from "@/hooks/routes/use-planner";
import { useSavedPlaces } from "@/hooks/routes/use-saved-places";
import { useAppCore } from "@/hooks/use-app-core";
import { selectCurrentPosition } from "@/lib/routes/current-position";
import type { ShortcutName } from "@/lib/routes/place";
import { describeAddress } from "@/lib/routes/route-text";

import { FieldPanel } from "./field-panel";
import { PlaceField } from "./place-field";
import { PLACE_ICONS } from "./place-icons";
import { PlacePanel } from "./place-panel";
import { PlaceRow } from "./place-row";

interface ShortcutProps {
  name: ShortcutName;
}

export function ShortcutForm({ name }: ShortcutProps): ReactNode {
  const { t } = useTranslation();
  const { planner } = useAppCore();
  const text = usePlanner((state) => state.shortcutText);
  const isEditing = usePlanner((state) => state.isEditing);
  const label = t(`routes.shortcut.${name}.placeholder`);

  return (
    <FieldPanel>
      <PlaceField
        isActive
        label={label}
        placeholder={label}
        icon={PLACE_ICONS[name]}
        value={text}
        isEditing={isEditing}
        onFocus={() => planner.setEditing(true)}
        onChangeText={(nextText) => planner.setShortcutText(nextText)}
      />
    </FieldPanel>
  );
}

export function ShortcutPlaces({ name }: ShortcutProps): ReactNode {
  const { t } = useTranslation();
  const { location, planner } = useAppCore();
  const text = usePlanner((state) => state.shortcutText);
  const savedPlace = useSavedPlaces().places[name];
  const hasPosition = useStore(
    location.store,
    (state) => selectCurrentPosition(state) !== null,
  );

  function saveCurrentPosition(): void {
    const { position } = location.store.getState();
    if (position) planner.dropPin(position);
  }

  return (
    <PlacePanel text={text}>
      {hasPosition && (
        <PlaceRow
          icon="crosshairs-gps"
          title={t("routes.currentLocation")}
          onPress={saveCurrentPosition}
        />
      )}
      {savedPlace && (
        <PlaceRow
          icon="delete"
          tone="error"
          title={t(`routes.shortcut.${name}.remove`)}
          subtitle={describeAddress(savedPlace)}
          onPress={() => planner.saveShortcut(null)}
        />
      )}
    </PlacePanel>
  );
}
