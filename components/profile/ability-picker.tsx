import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { Ability } from "@/lib/api/types";

const OPTIONS: readonly { ability: Ability; icon: IconName }[] = [
  { ability: "beginner", icon: "sprout" },
  { ability: "intermediate", icon: "bike" },
  { ability: "confident", icon: "bike-fast" },
];

interface AbilityPickerProps {
  selectedAbility: Ability | null;
  onSelect: (ability: Ability) => void;
}

export function AbilityPicker({
  selectedAbility,
  onSelect,
}: AbilityPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={t("account.ability.label")}
      style={styles.group}
    >
      {OPTIONS.map(({ ability, icon }) => {
        const isSelected = ability === selectedAbility;
        return (
          <Card
            key={ability}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(ability)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <IconTile
              icon={icon}
              size={42}
              tone={isSelected ? "solid" : "accent"}
            />
            <View style={styles.texts}>
              <AppText variant="row" weight="bold">
                {t(`common.ability.${ability}`)}
              </AppText>
              <AppText variant="secondary" color="muted">
                {t(`account.ability.${ability}`)}
              </AppText>
            </View>
            <Icon
              name={isSelected ? "check-circle" : "circle-outline"}
              color={isSelected ? "accent" : "muted"}
            />
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  option: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
