import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { HeaderBar } from "@/components/ui/header-bar";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { formatRideStart } from "@/lib/format/dates";
import type { RideDraft } from "@/lib/recording/ride-draft";
import { isLongEnoughToSave } from "@/lib/rides/ride-metrics";

interface SummaryHeaderProps {
  draft: RideDraft;
}

export function SummaryHeader({ draft }: SummaryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();

  return (
    <HeaderBar>
      <View style={styles.titles}>
        <AppText role="heading" variant="pageTitle">
          {isLongEnoughToSave(draft)
            ? t("record.summary.title")
            : t("record.summary.tooShort.heading")}
        </AppText>
        <AppText variant="rowDetail" weight="medium" color="muted">
          {formatRideStart(draft.started_at, clock.getTimeMs())}
        </AppText>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingBottom: SPACING.sm },
});
