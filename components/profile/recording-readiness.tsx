import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DisclosureSheet } from "@/components/record/location-disclosure";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Tag } from "@/components/ui/tag";
import type { Tone } from "@/components/ui/tone";
import { RADIUS, SIZE } from "@/constants/theme";
import { useAppCore } from "@/hooks/use-app-core";
import { useLocationPermission } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-services";
import type { LocationPermission } from "@/lib/location/location-service";

import { SettingsGroup } from "./settings-group";
import { SettingsRow } from "./settings-row";

const PERMISSION_TONES: Record<LocationPermission, Tone> = {
  "not-asked": "neutral",
  denied: "error",
  "switched-off": "error",
  approximate: "error",
  "while-using": "warning",
  always: "accent",
};

/** The phone's settings that can stop a recording, each with a way to fix it. */
export function RecordingReadiness(): ReactNode {
  const { t } = useTranslation();
  const { openBatterySettings } = useServices().systemSettings;
  const permission = useLocationPermission();
  const tone = PERMISSION_TONES[permission];

  return (
    <SettingsGroup title={t("account.readiness.title")}>
      <SettingsRow
        icon="crosshairs-gps"
        tone={tone}
        label={t("account.readiness.location.label")}
        hint={t(`account.readiness.location.${permission}.hint`)}
        value={
          <Tag
            tone={tone}
            label={t(`account.readiness.location.${permission}.state`)}
          />
        }
      >
        {permission !== "always" && (
          <PermissionButton permission={permission} />
        )}
      </SettingsRow>
      {openBatterySettings && (
        <SettingsRow
          icon="battery-heart-variant"
          label={t("account.readiness.battery.label")}
          hint={t("account.readiness.battery.hint")}
        >
          <RowButton
            label={t("account.readiness.battery.action")}
            onPress={openBatterySettings}
          />
        </SettingsRow>
      )}
    </SettingsGroup>
  );
}

function PermissionButton({
  permission,
}: {
  permission: LocationPermission;
}): ReactNode {
  const { t } = useTranslation();
  const { location } = useAppCore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  switch (permission) {
    case "not-asked":
      return (
        <RowButton
          label={t("account.readiness.location.allow")}
          onPress={() => void location.requestPermission()}
        />
      );
    case "while-using":
      return (
        <>
          <RowButton
            label={t("account.readiness.location.allowAlways")}
            onPress={() => setIsSheetOpen(true)}
          />
          {isSheetOpen && (
            <DisclosureSheet
              onAccept={() => void location.requestBackgroundPermission()}
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </>
      );
    default:
      return (
        <RowButton
          label={t("common.openSettings")}
          onPress={() => void location.openSettings()}
        />
      );
  }
}

function RowButton(props: ButtonProps): ReactNode {
  return <Button variant="tonal" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.tile },
});
