import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstPullState } from "@/components/download/first-pull-state";
import { GuestState } from "@/components/history/guest-state";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";
import { useRider } from "@/hooks/account/use-rider";
import { useSyncStatus } from "@/hooks/account/use-sync-status";
import { useGoBack } from "@/hooks/use-go-back";

/** Shown for a ride that is not on this phone. It may still arrive with a sign-in or the first pull. */
export function UnknownRide(): ReactNode {
  const { t } = useTranslation();
  const rider = useRider();
  const goBack = useGoBack("/history");
  const { hasCompletedFirstPull } = useSyncStatus();

  return (
    <>
      <ScreenHeader title={t("history.detail.title")} onBack={goBack} />
      {rider ? (
        <ScrollBody hasBottomInset>
          {hasCompletedFirstPull ? (
            <NotFoundState />
          ) : (
            <FirstPullState subject="history" />
          )}
        </ScrollBody>
      ) : (
        <GuestState />
      )}
    </>
  );
}

function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <StateMessage
      graphic={{ icon: "map-marker-question" }}
      title={t("history.detail.notFoundTitle")}
      message={t("history.detail.notFoundMessage")}
      action={{
        label: t("history.detail.notFoundAction"),
        onPress: () => router.dismissTo("/history"),
      }}
    />
  );
}
