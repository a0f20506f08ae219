import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";

import { ContentPlaceholder } from "@/components/download/content-placeholder";
import {
  useBadgeCollection,
  useBadgeDefinitions,
} from "@/hooks/awards/use-badges";

import { BadgeGrid } from "./badge-grid";
import { BadgeSheet } from "./badge-sheet";

/** The grid of badges, and the sheet of the selected one. */
export function BadgeBrowser(): ReactNode {
  const isFocused = useIsFocused();
  const definitions = useBadgeDefinitions();
  const collection = useBadgeCollection();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = collection.entries.find(
    ({ badge }) => badge.id === selectedId,
  );

  if (collection.entries.length === 0) {
    return <ContentPlaceholder subject="awards" state={definitions} />;
  }
  return (
    <>
      <BadgeGrid collection={collection} onSelect={setSelectedId} />
      {selectedEntry && isFocused && (
        <BadgeSheet
          entry={selectedEntry}
          collection={collection}
          onSelect={setSelectedId}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
