import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ButtonRow } from "@/components/ui/button-row";
import { IconTile } from "@/components/ui/icon-tile";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useSetting } from "@/hooks/use-setting";

const STATEMENTS = [
  { key: "purpose", icon: "map-marker-path" },
  { key: "background", icon: "cellphone-lock" },
  { key: "end", icon: "stop-circle" },
  { key: "server", icon: "cloud-lock" },
] as const;

/** What the app does with location. It precedes the first ride and each system prompt that Record opens. */
export function DisclosureList(): ReactNode {
  const { t } = useTranslation();
  const variant = useIsCompact() ? "secondary" : "body";
  return (
    <View style={styles.list}>
      {STATEMENTS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <IconTile icon={icon} />
          <AppText variant={variant} style={styles.text}>
            {t(`record.disclosure.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface DisclosureButtonsProps {
  onAccept: () => void;
  onDecline: () => void;
}

export function DisclosureButtons({
  onAccept,
  onDecline,
}: DisclosureButtonsProps): ReactNode {
  const { t } = useTranslation();
  const [, setHasAcceptedDisclosure] = useSetting("hasAcceptedDisclosure");

  function handleAccept(): void {
    setHasAcceptedDisclosure(true);
    onAccept();
  }

  return (
    <ButtonRow
      primary={{ label: t("record.disclosure.accept"), onPress: handleAccept }}
      secondary={{ label: t("record.disclosure.decline"), onPress: onDecline }}
    />
  );
}

interface DisclosureSheetProps {
  onAccept: () => void;
  /** Also called before `onAccept`. */
  onClose: () => void;
}

export function DisclosureSheet({
  onAccept,
  onClose,
}: DisclosureSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleAccept(): void {
    onClose();
    onAccept();
  }

  return (
    <Sheet title={t("record.disclosure.title")} onClose={onClose}>
      <DisclosureList />
      <DisclosureButtons onAccept={handleAccept} onDecline={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
