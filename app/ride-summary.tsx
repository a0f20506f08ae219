import { useRouter } from "expo-router";
import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";

import { NewBadgeCard } from "@/components/awards/new-badge-card";
import { SummaryActions } from "@/components/ride-summary/summary-actions";
import { SummaryHeader } from "@/components/ride-summary/summary-header";
import {
  SaveFailureNotice,
  TooShortNotice,
} from "@/components/ride-summary/summary-notices";
import { TrackCard } from "@/components/ride-summary/track-card";
import { RideImpact } from "@/components/rides/ride-impact";
import { RideTitleField } from "@/components/rides/ride-title-field";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useRideBadgePreview } from "@/hooks/awards/use-badges";
import { useDraftActions } from "@/hooks/record/use-draft-actions";
import { useRideDraft } from "@/hooks/record/use-ride-draft";
import type { RideDraft } from "@/lib/recording/ride-draft";
import { isLongEnoughToSave } from "@/lib/rides/ride-metrics";

export default function RideSummaryScreen(): ReactNode {
  const draft = useRideDraft();
  return draft && <RideSummary draft={draft} />;
}

function RideSummary({ draft }: { draft: RideDraft }): ReactNode {
  const router = useRouter();
  const scrollRef = useRef<ScrollView>(null);
  const canSave = isLongEnoughToSave(draft);
  const badges = useRideBadgePreview(draft);
  const { titleProps, isSaving, failedMethod, saveRide, discardRide } =
    useDraftActions({
      initialTitle: draft.title,
      earnsBadge: badges.length > 0,
    });

  function handleSave(): void {
    // An invalid title and a failed save are both reported at the top.
    scrollRef.current?.scrollTo({ y: 0 });
    saveRide("storage");
  }

  return (
    <Screen>
      <SummaryHeader draft={draft} />
      <ScrollBody ref={scrollRef}>
        {failedMethod && (
          <SaveFailureNotice
            failedMethod={failedMethod}
            onUpload={() => saveRide("upload")}
          />
        )}
        {canSave ? <RideTitleField {...titleProps} /> : <TooShortNotice />}
        <TrackCard draft={draft} />
        <RideImpact
          ride={draft}
          onAddWeight={() => router.navigate("/profile")}
        />
        <NewBadgeCard badges={badges} />
      </ScrollBody>
      <SummaryActions
        canSave={canSave}
        isSaving={isSaving}
        onSave={handleSave}
        onDiscard={discardRide}
      />
    </Screen>
  );
}
