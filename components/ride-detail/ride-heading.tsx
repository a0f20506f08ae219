import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Tag } from "@/components/ui/tag";
import { SPACING } from "@/constants/theme";
import { useRideTags } from "@/hooks/history/use-ride-tags";
import { useTodayMs } from "@/hooks/use-today";
import { formatRideStart } from "@/lib/format/dates";
import type { RideSummary } from "@/lib/rides/ride-types";

import { RenameSheet } from "./rename-sheet";

interface RideHeadingProps {
  ride: RideSummary;
}

export function RideHeading({ ride }: RideHeadingProps): ReactNode {
  const { t } = useTranslation();
  const todayMs = useTodayMs();
  const tags = useRideTags(ride.id);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="overline" color="accent">
          {formatRideStart(ride.started_at, todayMs)}
        </AppText>
        <AppText role="heading" variant="sheetTitle" style={styles.title}>
          {ride.title}
        </AppText>
        {tags.map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      <IconButton
        icon="pencil"
        color="accent"
        label={t("history.detail.rename")}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <RenameSheet ride={ride} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  titles: {
    flex: 1,
    alignItems: "flex-start",
    gap: SPACING.xs,
    marginRight: SPACING.md,
  },
  title: { alignSelf: "stretch" },
});
