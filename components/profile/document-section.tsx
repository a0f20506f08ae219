import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { TextLink, type TextLinkProps } from "@/components/ui/text-link";
import { SPACING } from "@/constants/theme";

interface DocumentSectionProps {
  icon: IconName;
  title: string;
  text: string;
  link?: TextLinkProps;
}

/** One headed card of the privacy page or the data credits. */
export function DocumentSection({
  icon,
  title,
  text,
  link,
}: DocumentSectionProps): ReactNode {
  return (
    <Card style={link && styles.cardWithLink}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{text}</AppText>
      {link && <TextLink {...link} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithLink: { paddingBottom: SPACING.xxs },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
