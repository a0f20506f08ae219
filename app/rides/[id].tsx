import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DeleteSheet } from "@/components/ride-detail/delete-sheet";
import { RideDetail } from "@/components/ride-detail/ride-detail";
import { UnknownRide } from "@/components/ride-detail/unknown-ride";
import { Screen } from "@/components/ui/screen";
import { useRideDeletion } from "@/hooks/history/use-ride-deletion";
import { useRideSummary } from "@/hooks/history/use-rides";

export default function RideDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deletion = useRideDeletion();
  const ride = useRideSummary(id) ?? deletion.deletedRide;

  return (
    <Screen>
      {ride ? (
        <RideDetail
          key={ride.id}
          ride={ride}
          onDelete={() => deletion.setIsConfirming(true)}
        />
      ) : (
        <UnknownRide />
      )}
      {ride && deletion.isConfirming && (
        <DeleteSheet ride={ride} deletion={deletion} />
      )}
    </Screen>
  );
}
