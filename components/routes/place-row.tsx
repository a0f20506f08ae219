import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import type { Tone } from "@/components/ui/tone";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import { markQueryMatches } from "@/lib/routes/text-spans";

import { MatchedText } from "./matched-text";

const DIVIDER_INDENT = 62;

interface PlaceRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Its matches in `title` are bold. */
  query?: string;
  subtitle?: string;
  distance?: string;
  action?: IconButtonProps;
  onPress: () => void;
}

export function PlaceRow({
  icon,
  tone,
  title,
  query = "",
  subtitle,
  distance,
  action,
  onPress,
}: PlaceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, subtitle, distance].filter(Boolean).join(", ")}
        onPress={() => onPress()}
        style={styles.content}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <MatchedText variant="row" spans={markQueryMatches(title, query)} />
          {subtitle !== undefined && (
            <AppText variant="secondary" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {distance !== undefined && (
          <AppText variant="rowDetail" color="muted">
            {distance}
          </AppText>
        )}
      </Touchable>
      {action && (
        <IconButton
          variant="plain"
          color="muted"
          style={styles.action}
          {...action}
        />
      )}
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.cardGap,
  },
  texts: { flex: 1 },
  action: { marginRight: SPACING.xxs },
  divider: {
    position: "absolute",
    left: DIVIDER_INDENT,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
