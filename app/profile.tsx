import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { AboutSettings } from "@/components/profile/about-settings";
import { AccountActions } from "@/components/profile/account-actions";
import { AccountCard, GuestCard } from "@/components/profile/account-card";
import { PreferenceSettings } from "@/components/profile/preference-settings";
import { RecordingReadiness } from "@/components/profile/recording-readiness";
import { RidingSettings } from "@/components/profile/riding-settings";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useRider } from "@/hooks/account/use-rider";
import { useGoBack } from "@/hooks/use-go-back";

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const rider = useRider();

  return (
    <Screen>
      <ScreenHeader title={t("common.profile")} onBack={goBack} />
      <ScrollBody hasBottomInset>
        {rider ? <AccountCard rider={rider} /> : <GuestCard />}
        <SessionExpiredNotice />
        {rider && <RidingSettings />}
        <PreferenceSettings />
        <RecordingReadiness />
        <AboutSettings />
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
