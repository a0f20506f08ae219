import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useRecorder } from "@/hooks/record/use-recorder";
import { useAppCore } from "@/hooks/use-app-core";
import { useServices } from "@/hooks/use-services";
import { useSetting } from "@/hooks/use-setting";

import { DisclosureSheet } from "./location-disclosure";

/** A rider who granted location on Routes or in Settings has not seen the disclosure, so it precedes their first ride. */
export function StartButton({
  isDisabled,
}: Pick<ButtonProps, "isDisabled">): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppCore();
  const { haptics } = useServices();
  const isStarting = useRecorder((state) => state.status === "starting");
  const [hasSeenMountLaw, setHasSeenMountLaw] = useSetting("hasSeenMountLaw");
  const [hasAcceptedDisclosure] = useSetting("hasAcceptedDisclosure");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startRide(): void {
    haptics.playFeedback("tap");
    if (!hasSeenMountLaw) setHasSeenMountLaw(true);
    void recorder.startRide();
  }

  return (
    <>
      <Button
        label={t("record.start")}
        icon="play"
        isPill
        isDisabled={isDisabled}
        isBusy={isStarting}
        onPress={hasAcceptedDisclosure ? startRide : () => setIsSheetOpen(true)}
      />
      <DoubleTapGuard />
      {isSheetOpen && (
        <DisclosureSheet
          onAccept={startRide}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
