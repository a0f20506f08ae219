import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { LadderStep } from "@/lib/badges/badge-collection";

import { BadgeArtwork } from "./badge-artwork";

const ARTWORK_SIZE = 56;

interface BadgeLadderProps {
  steps: LadderStep[];
  selectedId: string;
  onSelect: (badgeId: string) => void;
}

/** The badges before and after the selected one, in the same series. */
export function BadgeLadder({
  steps,
  selectedId,
  onSelect,
}: BadgeLadderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.ladder}>
      {steps.map(({ badge, status }) => {
        const isSelected = badge.id === selectedId;
        const statusText = t(`awards.${status}`);
        return (
          <Touchable
            key={badge.id}
            aria-label={t("awards.sheet.stepLabel", {
              name: badge.name,
              status: statusText,
            })}
            aria-selected={isSelected}
            onPress={() => onSelect(badge.id)}
            style={[styles.step, isSelected && styles.selectedStep]}
          >
            <BadgeArtwork
              badge={badge}
              size={ARTWORK_SIZE}
              isLocked={status !== "earned"}
            />
            <AppText
              variant="unit"
              weight={isSelected ? "extrabold" : "semibold"}
              color={isSelected ? "text" : "muted"}
            >
              {statusText}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ladder: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  step: {
    alignItems: "center",
    gap: SPACING.xxs,
    minWidth: "24%",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
  },
  selectedStep: { borderColor: colors.border, backgroundColor: colors.page },
}));
