import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useUnits } from "@/hooks/account/use-profile";
import { useProfileEditor } from "@/hooks/account/use-profile-editor";
import { useRider } from "@/hooks/account/use-rider";
import { useSetting } from "@/hooks/use-setting";
import type { Units } from "@/lib/format/measurements";
import type { Appearance } from "@/lib/settings/settings-store";

import { SettingsGroup } from "./settings-group";
import { SettingsRow } from "./settings-row";

const UNITS: readonly Units[] = ["km", "mi"];
const APPEARANCES: readonly Appearance[] = ["system", "light", "dark"];
const VOICE_STATES = ["on", "off"] as const;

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

function VoiceRow(): ReactNode {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting("isVoiceEnabled");
  const label = t("account.profile.voice.label");

  return (
    <SettingsRow icon={isEnabled ? "volume-high" : "volume-off"} label={label}>
      <SegmentedControl
        label={label}
        options={VOICE_STATES.map((value) => ({
          value,
          label: t(`account.profile.voice.${value}`),
        }))}
        selectedValue={isEnabled ? "on" : "off"}
        onSelect={(value) => setIsEnabled(value === "on")}
      />
    </SettingsRow>
  );
}
