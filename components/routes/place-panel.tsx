import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { usePlanner } from "@/hooks/routes/use-planner";

import { SuggestionList } from "./suggestion-list";

interface PlacePanelProps extends PropsWithChildren {
  text: string;
}

/** The list below a field that is being edited: suggestions for `text`, or `children` while it is blank. */
export function PlacePanel({ text, children }: PlacePanelProps): ReactNode {
  const { t } = useTranslation();
  const isEditing = usePlanner((state) => state.isEditing);
  const query = text.trim();

  if (!isEditing) return null;
  return (
    <MapPanel style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {query ? (
          <SuggestionList query={query} />
        ) : (
          <>
            {children}
            <AppText variant="secondary" color="muted" style={styles.hint}>
              {t("routes.pinHint")}
            </AppText>
          </>
        )}
      </ScrollView>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, padding: 0 },
  hint: { margin: SPACING.card },
});
