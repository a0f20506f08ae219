import { useTranslation } from "react-i18next";

import { useProfile, useUnits } from "@/hooks/account/use-profile";
import { useProfileEditor } from "@/hooks/account/use-profile-editor";
import { type TextForm, useTextForm } from "@/hooks/use-text-form";
import type { AccountFailure } from "@/lib/account/account-failure";
import { formatDistance, formatNumber } from "@/lib/format/measurements";
import { formatCompactDistance } from "@/lib/history/compact-distance";
import { MAX_GOAL, MIN_GOAL, parseWeeklyGoal } from "@/lib/history/weekly-goal";

interface WeeklyGoalForm extends TextForm {
  unit: string;
  failure: AccountFailure | null;
  /** Null if the rider has no goal. */
  removeGoal: (() => void) | null;
}

export function useWeeklyGoalForm(onSaved: () => void): WeeklyGoalForm {
  const { t } = useTranslation();
  const units = useUnits();
  const goalMeters = useProfile().weekly_goal_m;
  const { failure, saveFields } = useProfileEditor(onSaved);
  const { unit } = formatDistance(0, units);

  const form = useTextForm({
    initialText: goalMeters
      ? formatCompactDistance(goalMeters, units).value
      : "",
    validateText: (text) => {
      const { error } = parseWeeklyGoal(text, units);
      const limits = { min: MIN_GOAL, max: formatNumber(MAX_GOAL), unit };
      return error && t(`history.goal.errors.${error}`, limits);
    },
    onSubmit: (text) =>
      saveFields({ weekly_goal_m: parseWeeklyGoal(text, units).goalMeters }),
  });

  return {
    ...form,
    unit,
    failure,
    removeGoal: goalMeters ? () => saveFields({ weekly_goal_m: null }) : null,
  };
}
