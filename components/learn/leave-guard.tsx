import { useNavigation } from "expo-router";
import {
  type NavigationAction,
  usePreventRemove,
} from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";

interface LeaveGuardProps {
  /** What leaving would discard. */
  subject: "quiz" | "unsavedPass";
}

/** While mounted, asks before the screen closes by its button, Android's back button or the iOS back swipe. */
export function LeaveGuard({ subject }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title={t(`learn.leave.${subject}.title`)}
      message={t(`learn.leave.${subject}.message`)}
      confirm={{
        label: t("learn.leave.confirm"),
        variant: "destructive",
        onPress: () => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        },
      }}
      cancelLabel={t("learn.leave.cancel")}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
