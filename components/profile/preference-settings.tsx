import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";

import { FailureNotice } from "@/components/account/failure-notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useUnits } from "@/hooks/use-profile";
import { useProfileEditor } from "@/hooks/use-profile-editor";
import { useRider } from "@/hooks/use-rider";
import { useSetting } from "@/hooks/use-setting";
import { useTheme } from "@/hooks/use-theme";
import type { Units } from "@/lib/format/measurements";
import type { Appearance } from "@/lib/settings/settings-store";

import { SettingsGroup } from "./settings-group";
import { SettingsRow } from "./settings-row";

const UNITS: readonly Units[] = ["km", "mi"];
const APPEARANCES: readonly Appearance[] = ["system", "light", "dark"];

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t("account.profile.preferences")}>
      <UnitsRow />
      <AppearanceRow />
      <VoiceRow />
    </SettingsGroup>
  );
}

function UnitsRow(): ReactNode {
  const { t } = useTranslation();
  const [, setGuestUnits] = useSetting("guestUnits");
  const isGuest = useRider() === null;
  const selectedUnits = useUnits();
  const { failure, saveFields } = useProfileEditor();
  const label = t("account.profile.units.label");

  function selectUnits(units: Units): void {
    if (isGuest) setGuestUnits(units);
    else void saveFields({ units });
  }

  return (
    <SettingsRow icon="ruler" label={label}>
      <SegmentedControl
        label={label}
        options={UNITS.map((value) => ({
          value,
          label: t(`account.profile.units.${value}`),
        }))}
        selectedValue={selectedUnits}
        onSelect={selectUnits}
      />
      {failure && <FailureNotice failure={failure} />}
    </SettingsRow>
  );
}

function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useSetting("appearance");
  const label = t("account.profile.appearance.label");

  return (
    <SettingsRow icon="theme-light-dark" label={label}>
      <SegmentedControl
        label={label}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`account.profile.appearance.${value}`),
        }))}
        selectedValue={appearance}
        onSelect={setAppearance}
      />
    </SettingsRow>
  );
}

/** The whole row is the control, because a switch alone is smaller than the minimum touch target. */
function VoiceRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEnabled, setIsEnabled] = useSetting("isVoiceEnabled");

  return (
    <SettingsRow
      role="switch"
      aria-checked={isEnabled}
      icon={isEnabled ? "volume-high" : "volume-off"}
      label={t("account.profile.voice.label")}
      hint={t("account.profile.voice.hint")}
      onPress={() => setIsEnabled(!isEnabled)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isEnabled}
            thumbColor={colors.onFeature}
            trackColor={{ true: colors.accent, false: colors.border }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
