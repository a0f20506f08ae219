import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { SectionHeader } from "@/components/ui/section-header";
import { TextLink } from "@/components/ui/text-link";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/account/use-profile";
import { usePlanner } from "@/hooks/routes/use-planner";
import { createStylesHook } from "@/hooks/use-theme";
import type { Maneuver } from "@/lib/api/types";
import { formatShortDistance } from "@/lib/format/measurements";
import { describeManeuver } from "@/lib/guidance/maneuver-text";
import { selectDestinationName } from "@/lib/routes/planner-state";
import { markPhrase } from "@/lib/routes/text-spans";

import { MANEUVER_ICONS } from "./maneuver-icons";
import { MatchedText } from "./matched-text";

const COLLAPSED_TURN_COUNT = 3;

interface TurnListProps {
  maneuvers: readonly Maneuver[];
  header: ReactNode;
  footer: ReactNode;
}

/** A virtualised card of turns. It is the screen's scroll view, so the other cards are its `header` and `footer`. */
export function TurnList({
  maneuvers,
  header,
  footer,
}: TurnListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded
    ? t("routes.details.showFewerTurns")
    : t("routes.details.showAllTurns", { count: maneuvers.length });

  return (
    <FlatList
      data={isExpanded ? maneuvers : maneuvers.slice(0, COLLAPSED_TURN_COUNT)}
      renderItem={({ item }) => <TurnRow maneuver={item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.cards}>
          {header}
          <View style={[styles.cardSides, styles.cardTop]}>
            <SectionHeader title={t("routes.details.turns")}>
              {maneuvers.length > COLLAPSED_TURN_COUNT && (
                <TextLink
                  label={toggleLabel}
                  icon={isExpanded ? "chevron-up" : "chevron-down"}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )}
            </SectionHeader>
          </View>
        </View>
      }
      ListFooterComponent={
        <View style={styles.cards}>
          <View style={[styles.cardSides, styles.cardBottom]} />
          {footer}
        </View>
      }
    />
  );
}

const TurnRow = memo(function TurnRow({
  maneuver,
}: {
  maneuver: Maneuver;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const destinationName = usePlanner(selectDestinationName);
  const { sentence } = describeManeuver(maneuver, destinationName);
  const isArrival = maneuver.kind === "arrive";
  const isBusy = maneuver.road_type === "busy" && !isArrival;
  const name = isArrival ? destinationName : maneuver.street_name;

  return (
    <View style={styles.cardSides}>
      <View accessible style={styles.row}>
        <IconTile
          icon={MANEUVER_ICONS[maneuver.kind]}
          tone={isBusy ? "warning" : "accent"}
          size={32}
        />
        <View style={styles.texts}>
          <MatchedText
            variant="body"
            spans={markPhrase(sentence, name ?? null)}
          />
          {isBusy && (
            <AppText variant="label" color="warning">
              {t("routes.roadType.busy")}
            </AppText>
          )}
        </View>
        {!isArrival && (
          <AppText variant="rowDetail" color="muted">
            {formatShortDistance(maneuver.distance_m, units).text}
          </AppText>
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  cards: { gap: SPACING.cardGap },
  cardSides: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cardTop: {
    justifyContent: "center",
    minHeight: SIZE.touchTarget,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  cardBottom: {
    height: RADIUS.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginTop: SPACING.cardGap,
    paddingTop: SPACING.cardGap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: { flex: 1 },
}));
