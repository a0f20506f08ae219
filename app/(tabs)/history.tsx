import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { GoalSheet } from "@/components/history/goal-sheet";
import { GuestState } from "@/components/history/guest-state";
import { RideList } from "@/components/history/ride-list";
import { TabHeader } from "@/components/shell/tab-header";
import { Screen } from "@/components/ui/screen";
import { useRider } from "@/hooks/account/use-rider";

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const rider = useRider();
  const [isEditingGoal, setIsEditingGoal] = useState(false);

  return (
    <Screen>
      <TabHeader title={t("common.tabs.history")} />
      {rider ? (
        <RideList
          key={rider.id}
          rider={rider}
          onEditGoal={() => setIsEditingGoal(true)}
        />
      ) : (
        <GuestState />
      )}
      {isEditingGoal && <GoalSheet onClose={() => setIsEditingGoal(false)} />}
    </Screen>
  );
}
