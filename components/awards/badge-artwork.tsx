import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Text as SvgText } from "react-native-svg";

import { ServerImage } from "@/components/ui/server-image";
import { SvgDocument } from "@/components/ui/svg-document";
import { FONT_FAMILIES } from "@/constants/typography";
import { useCachedImage } from "@/hooks/content/use-cached-image";
import { useCourse } from "@/hooks/learn/use-course";
import { useTheme } from "@/hooks/use-theme";
import type { Badge } from "@/lib/api/types";
import {
  createLockedXml,
  getFrameXml,
  getInscription,
} from "@/lib/badges/badge-artwork";

// In the units of the 96 × 96 frame.
const CENTER_X = 48;
const MAX_VALUE_WIDTH = 50;
const VALUE_ALONE = { fontSize: 31, baseline: 66 };
const VALUE_ABOVE_UNIT = { fontSize: 27, baseline: 58 };
const UNIT = { fontSize: 13, baseline: 72 };

const DIGIT_WIDTH_EM = 0.67;
const SEPARATOR_WIDTH_EM = 0.25;

interface BadgeArtworkProps {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}

/** A badge's icon with its threshold. It is decorative: the text beside it names the badge. */
export const BadgeArtwork = memo(function BadgeArtwork({
  badge,
  size,
  isLocked = false,
}: BadgeArtworkProps): ReactNode {
  return (
    <View aria-hidden style={[styles.artwork, { width: size, height: size }]}>
      {isLocked ? (
        <LockedIcon badge={badge} />
      ) : (
        <ServerImage
          url={badge.icon_url}
          fallback={<SvgDocument xml={getFrameXml(badge)} />}
          style={styles.icon}
        />
      )}
      <Inscription badge={badge} isLocked={isLocked} />
    </View>
  );
});

function LockedIcon({ badge }: { badge: Badge }): ReactNode {
  const { scheme } = useTheme();
  const icon = useCachedImage(badge.icon_url);
  const iconXml = icon?.kind === "svg" ? icon.xml : null;
  const frame = <SvgDocument xml={createLockedXml(badge, null, scheme)} />;
  if (!iconXml) return frame;
  return (
    <SvgDocument
      xml={createLockedXml(badge, iconXml, scheme)}
      fallback={frame}
    />
  );
}

function estimateWidthEm(value: string): number {
  const digitCount = value.replace(/\D/g, "").length;
  return (
    digitCount * DIGIT_WIDTH_EM +
    (value.length - digitCount) * SEPARATOR_WIDTH_EM
  );
}

function Inscription({
  badge,
  isLocked,
}: Omit<BadgeArtworkProps, "size">): ReactNode {
  const { colors } = useTheme();
  const { value, unit } = getInscription(
    badge,
    useCourse().content?.topics ?? [],
  );
  const { fontSize, baseline } = unit ? VALUE_ABOVE_UNIT : VALUE_ALONE;
  const fill = isLocked ? colors.muted : colors.onFeature;

  return (
    <Svg
      viewBox="0 0 96 96"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <SvgText
        x={CENTER_X}
        y={baseline}
        textAnchor="middle"
        fill={fill}
        fontFamily={FONT_FAMILIES.extrabold}
        fontSize={Math.min(fontSize, MAX_VALUE_WIDTH / estimateWidthEm(value))}
      >
        {value}
      </SvgText>
      {unit !== undefined && (
        <SvgText
          x={CENTER_X}
          y={UNIT.baseline}
          textAnchor="middle"
          fill={fill}
          fontFamily={FONT_FAMILIES.bold}
          fontSize={UNIT.fontSize}
        >
          {unit}
        </SvgText>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  artwork: { pointerEvents: "none" },
  icon: { aspectRatio: 1 },
});
