import { useScrollToTop } from "expo-router";
import { memo, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useContentRefresh } from "@/hooks/content/use-content-refresh";
import type {
  BadgeCollection,
  BadgeEntry,
} from "@/lib/badges/badge-collection";

import { AwardsHeader } from "./awards-header";
import { BadgeTile } from "./badge-tile";

const MAX_COLUMN_COUNT = 3;
const TILE_GAP = SPACING.sm;
/** As wide as a date. A tile must fit it on one line at the rider's text size. */
const CAPTION_SAMPLE = "00 Mmm 0000";

interface BadgeGridProps {
  collection: BadgeCollection;
  onSelect: (badgeId: string) => void;
}

interface GridSection {
  key: "earned" | "stillToEarn";
  count: number;
  data: BadgeEntry[][];
}

function splitIntoRows(
  entries: BadgeEntry[],
  columnCount: number,
): BadgeEntry[][] {
  return Array.from(
    { length: Math.ceil(entries.length / columnCount) },
    (_, rowIndex) =>
      entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function createSections(
  collection: BadgeCollection,
  columnCount: number,
): GridSection[] {
  return [
    { key: "earned" as const, entries: collection.earned },
    { key: "stillToEarn" as const, entries: collection.locked },
  ]
    .filter(({ entries }) => entries.length > 0)
    .map(({ key, entries }) => ({
      key,
      count: entries.length,
      data: splitIntoRows(entries, columnCount),
    }));
}

export const BadgeGrid = memo(function BadgeGrid({
  collection,
  onSelect,
}: BadgeGridProps): ReactNode {
  const { t } = useTranslation();
  const { refreshControl, startRefresh } = useContentRefresh();
  const listRef = useRef<SectionList<BadgeEntry[], GridSection>>(null);
  useScrollToTop(listRef);

  const [minTileWidth, setMinTileWidth] = useState(0);
  const rowWidth = useSafeAreaFrame().width - 2 * SPACING.lg + TILE_GAP;
  const fittingCount = Math.floor(rowWidth / (minTileWidth + TILE_GAP));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
  const tileWidth = rowWidth / columnCount - TILE_GAP;

  return (
    <>
      <CaptionSample onMeasure={setMinTileWidth} />
      <SectionList
        ref={listRef}
        sections={createSections(collection, columnCount)}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AwardsHeader
            collection={collection}
            onSelect={onSelect}
            onRetry={startRefresh}
          />
        }
        renderSectionHeader={({ section: { key, count } }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={t(`awards.${key}`)}
              detail={t("awards.badgeCount", { count })}
            />
          </View>
        )}
        renderItem={({ item }) => (
          <TileRow entries={item} tileWidth={tileWidth} onSelect={onSelect} />
        )}
      />
    </>
  );
});

interface TileRowProps extends Pick<BadgeGridProps, "onSelect"> {
  entries: BadgeEntry[];
  tileWidth: number;
}

function TileRow({ entries, tileWidth, onSelect }: TileRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {entries.map((entry) => (
        <BadgeTile
          key={entry.badge.id}
          entry={entry}
          width={tileWidth}
          onPress={() => onSelect(entry.badge.id)}
        />
      ))}
    </View>
  );
}

/** Measures real text, because Android scales fonts non-linearly and `fontScale` cannot predict a width. */
function CaptionSample({
  onMeasure,
}: {
  onMeasure: (width: number) => void;
}): ReactNode {
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.width)}
      style={styles.sample}
    >
      <AppText variant="label">{CAPTION_SAMPLE}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  sectionHeader: { paddingVertical: SPACING.sm },
  row: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
  sample: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
