import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/account/failure-notice";
import { AppText } from "@/components/ui/app-text";
import { ButtonRow } from "@/components/ui/button-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useUnits } from "@/hooks/account/use-profile";
import { useWeeklyGoalForm } from "@/hooks/history/use-weekly-goal-form";
import { GOAL_PRESETS } from "@/lib/history/weekly-goal";

interface GoalSheetProps {
  onClose: () => void;
}

export function GoalSheet({ onClose }: GoalSheetProps): ReactNode {
  const { t } = useTranslation();
  const presets = GOAL_PRESETS[useUnits()].map(String);
  const { fieldProps, submitForm, unit, failure, removeGoal } =
    useWeeklyGoalForm(onClose);

  return (
    <Sheet title={t("history.goal.title")} onClose={onClose}>
      <AppText color="muted">{t("history.goal.message")}</AppText>
      <SegmentedControl
        label={t("history.goal.presets")}
        options={presets.map((value) => ({ value, label: `${value} ${unit}` }))}
        selectedValue={fieldProps.value}
        onSelect={fieldProps.onChangeText}
      />
      <TextField
        {...fieldProps}
        label={t("history.goal.field")}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        accessory={
          <AppText weight="semibold" color="muted">
            {unit}
          </AppText>
        }
      />
      {failure && <FailureNotice failure={failure} />}
      <ButtonRow
        primary={{ label: t("history.goal.save"), onPress: submitForm }}
        secondary={
          removeGoal
            ? { label: t("history.goal.remove"), onPress: removeGoal }
            : undefined
        }
      />
    </Sheet>
  );
}
