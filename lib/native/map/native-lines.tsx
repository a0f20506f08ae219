import { memo, type ReactNode, useMemo, useState } from "react";
import { Platform } from "react-native";
import { Polyline } from "react-native-maps";

import { isLineUnchanged, selectDrawableLines } from "@/lib/map/lines";
import type { MapLine } from "@/lib/map/map-view-props";

import { toLatLng } from "./native-camera";

interface NativeLinesProps {
  lines: readonly MapLine[];
  firstZIndex: number;
}

interface RevisedLine extends MapLine {
  /** Increases when this line or any line below it changes. */
  revision: number;
}

function reviseLines(
  lines: readonly MapLine[],
  previousLines: readonly RevisedLine[],
): RevisedLine[] {
  let hasChange = false;
  return selectDrawableLines(lines).map((line, index) => {
    const previousLine = previousLines[index];
    const previousRevision = previousLine?.revision ?? 0;
    hasChange ||= !isLineUnchanged(line, previousLine);
    return { ...line, revision: previousRevision + (hasChange ? 1 : 0) };
  });
}

/** Keys are indices, so that a polyline is only ever added after the existing ones. */
export function NativeLines({
  lines,
  firstZIndex,
}: NativeLinesProps): ReactNode {
  const [appliedLines, setAppliedLines] = useState<readonly MapLine[]>();
  const [revisedLines, setRevisedLines] = useState<RevisedLine[]>([]);

  if (lines !== appliedLines) {
    setAppliedLines(lines);
    setRevisedLines(reviseLines(lines, revisedLines));
  }

  return revisedLines.map((line, index) => (
    <NativeLine key={index} {...line} zIndex={firstZIndex + index} />
  ));
}

const NativeLine = memo(function NativeLine({
  points,
  color,
  width,
  onPress,
  revision,
  zIndex,
}: RevisedLine & { zIndex: number }): ReactNode {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);

  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
      // Apple Maps ignores zIndex and moves a polyline to the top when any prop changes. Round joins ignore
      // miterLimit, so changing it only moves the lines above an updated line back over it.
      miterLimit={Platform.OS === "ios" ? revision : undefined}
      tappable={onPress !== undefined}
      onPress={onPress && (() => onPress())}
    />
  );
});
