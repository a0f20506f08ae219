import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { formatCalories, formatCo2 } from "@/lib/format/measurements";
import { ASSUMED_WEIGHT_KG, CO2_GRAMS_PER_KM } from "@/lib/rides/ride-metrics";
import type { NewRide } from "@/lib/rides/ride-types";

import { ImpactCard } from "./impact-card";

interface RideImpactProps {
  ride: Pick<NewRide, "kcal" | "co2_saved_g" | "is_weight_assumed">;
  /** Offered with the explanation of an estimate. Omit it for a saved ride, whose calories are fixed. */
  onAddWeight?: () => void;
}

/** A ride's calories and CO₂ saved, each with the explanation of what it assumes. */
export function RideImpact(props: RideImpactProps): ReactNode {
  return (
    <View style={styles.row}>
      <CaloriesCard {...props} />
      <Co2Card ride={props.ride} />
    </View>
  );
}

function CaloriesCard({ ride, onAddWeight }: RideImpactProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("record.caloriesInfo.title");
  const estimateProps = ride.is_weight_assumed && {
    tagLabel: t("common.metrics.estimate"),
    infoButton: { label: title, onPress: () => setIsSheetOpen(true) },
  };

  return (
    <>
      <ImpactCard
        icon="fire"
        color="warning"
        label={t("common.metrics.calories")}
        measurement={formatCalories(ride.kcal)}
        {...estimateProps}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <AppText color="muted">
            {t("record.caloriesInfo.message", { weight: ASSUMED_WEIGHT_KG })}
          </AppText>
          {onAddWeight && (
            <Button
              label={t("record.caloriesInfo.action")}
              onPress={() => {
                setIsSheetOpen(false);
                onAddWeight();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

function Co2Card({ ride }: Pick<RideImpactProps, "ride">): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("record.co2Info.title");

  return (
    <>
      <ImpactCard
        icon="leaf"
        color="accent"
        label={t("common.metrics.co2Saved")}
        measurement={formatCo2(ride.co2_saved_g)}
        infoButton={{ label: title, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <AppText color="muted">
            {t("record.co2Info.message", { grams: CO2_GRAMS_PER_KM })}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.cardGap },
});
