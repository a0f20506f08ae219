import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useProfile } from "@/hooks/account/use-profile";
import { useProfileEditor } from "@/hooks/account/use-profile-editor";
import { useWeightForm } from "@/hooks/account/use-weight-form";

import { AbilityPicker } from "./ability-picker";
import { SettingsGroup } from "./settings-group";
import { SettingsRow } from "./settings-row";
import { WeightField } from "./weight-field";

export function RidingSettings(): ReactNode {
  const { t } = useTranslation();
  const { ability, weight_kg: weightKg } = useProfile();
  const [openSheet, setOpenSheet] = useState<"ability" | "weight" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={t("account.profile.riding")}>
        <SettingsRow
          icon="bike"
          label={t("account.ability.label")}
          hint={t(`account.ability.${ability ?? "hint"}`)}
          value={<RowValue text={ability && t(`common.ability.${ability}`)} />}
          onPress={() => setOpenSheet("ability")}
        />
        <SettingsRow
          icon="scale-bathroom"
          label={t("account.weight.label")}
          hint={t("account.weight.rowHint")}
          value={
            <RowValue
              text={
                weightKg === null
                  ? null
                  : t("account.weight.value", { weightKg })
              }
            />
          }
          onPress={() => setOpenSheet("weight")}
        />
      </SettingsGroup>
      {openSheet === "ability" && <AbilitySheet onClose={closeSheet} />}
      {openSheet === "weight" && <WeightSheet onClose={closeSheet} />}
    </>
  );
}

function RowValue({ text }: { text: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText weight="bold" color={text === null ? "muted" : "accent"}>
      {text ?? t("account.profile.notSet")}
    </AppText>
  );
}

interface EditorSheetProps {
  onClose: () => void;
}

function AbilitySheet({ onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { failure, saveFields } = useProfileEditor(onClose);

  return (
    <Sheet title={t("account.ability.question")} onClose={onClose}>
      <AppText color="muted">{t("account.ability.hint")}</AppText>
      <AbilityPicker
        selectedAbility={profile.ability}
        onSelect={(ability) => void saveFields({ ability })}
      />
      {failure && <FailureNotice failure={failure} />}
    </Sheet>
  );
}

function WeightSheet({ onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { failure, saveFields } = useProfileEditor(onClose);
  const form = useWeightForm((weightKg) => saveFields({ weight_kg: weightKg }));

  return (
    <Sheet title={t("account.weight.question")} onClose={onClose}>
      <WeightField autoFocus form={form} />
      {failure && <FailureNotice failure={failure} />}
      <Button label={t("common.save")} onPress={form.submitForm} />
    </Sheet>
  );
}
