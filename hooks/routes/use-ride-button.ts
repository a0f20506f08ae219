import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/ui/button";
import { useOpenRecord } from "@/hooks/record/use-open-record";
import { useAppCore } from "@/hooks/use-app-core";
import type { RouteOption } from "@/lib/api/types";
import { selectDestinationName } from "@/lib/routes/planner-state";

import { usePlanner } from "./use-planner";

/** Returns the props of the button that opens Record with `option` attached. */
export function useRideButton(option: RouteOption): ButtonProps {
  const { t } = useTranslation();
  const { routeAttachment } = useAppCore();
  const openRecord = useOpenRecord();
  const destinationName = usePlanner(selectDestinationName);

  return {
    label: t("routes.ride"),
    icon: "bike",
    onPress: () => {
      void routeAttachment.attachRoute({ option, destinationName });
      openRecord();
    },
  };
}
