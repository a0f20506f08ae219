import { useRouter } from "expo-router";
import { useState } from "react";

import { useRider } from "@/hooks/account/use-rider";
import { useAccountAction } from "@/hooks/use-account-action";
import { useServices } from "@/hooks/use-services";
import type { AccountFailure } from "@/lib/account/account-failure";
import { removeGpxExport } from "@/lib/gpx/share-gpx";
import type { RideSummary } from "@/lib/rides/ride-types";

export interface RideDeletion {
  isConfirming: boolean;
  setIsConfirming: (isConfirming: boolean) => void;
  isBusy: boolean;
  failure: AccountFailure | null;
  /** Kept so that the screen does not flash "not found" while it closes. */
  deletedRide: RideSummary | undefined;
  /** Deletes `ride` and returns to History. It never rejects. */
  deleteRide: (ride: RideSummary) => Promise<void>;
}

export function useRideDeletion(): RideDeletion {
  const router = useRouter();
  const rider = useRider();
  const { fileStore } = useServices();
  const { isBusy, failure, runOperation } = useAccountAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletedRide, setDeletedRide] = useState<RideSummary>();

  return {
    isConfirming,
    setIsConfirming,
    isBusy,
    failure,
    deletedRide: failure ? undefined : deletedRide,
    deleteRide: (ride) =>
      runOperation(async () => {
        setDeletedRide(ride);
        await removeGpxExport(fileStore, rider?.id);
        await rider?.rides.deleteRide(ride.id);
        setIsConfirming(false);
        router.dismissTo("/history");
      }),
  };
}
