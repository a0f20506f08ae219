import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useAppCore } from "@/hooks/use-app-core";
import { useRecorder } from "@/hooks/use-recorder";
import { useServices } from "@/hooks/use-services";
import { useSetting } from "@/hooks/use-setting";

export function StartButton({
  isDisabled,
}: Pick<ButtonProps, "isDisabled">): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppCore();
  const { haptics } = useServices();
  const isStarting = useRecorder((state) => state.status === "starting");
  const [hasSeenMountLaw, setHasSeenMountLaw] = useSetting("hasSeenMountLaw");

  function startRide(): void {
    haptics.playFeedback("tap");
    if (!hasSeenMountLaw) setHasSeenMountLaw(true);
    void recorder.startRide();
  }

  return (
    <Button
      label={t("record.start")}
      icon="play"
      isPill
      isDisabled={isDisabled}
      isBusy={isStarting}
      onPress={startRide}
    />
  );
}
