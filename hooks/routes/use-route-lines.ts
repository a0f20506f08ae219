import { useMemo } from "react";

import { useAppCore } from "@/hooks/use-app-core";
import { useTheme } from "@/hooks/use-theme";
import type { MapLine } from "@/lib/map/map-view-props";
import {
  createRouteShape,
  createSelectedLines,
  createUnselectedLines,
} from "@/lib/routes/route-lines";

import { useRouteSelection } from "./use-route-selection";

/** Returns the map lines of the planner's options, with the selected one on top. */
export function useRouteLines(): MapLine[] {
  const { planner } = useAppCore();
  const { colors } = useTheme();
  const { options, selectedOption } = useRouteSelection();
  const shapes = useMemo(() => options.map(createRouteShape), [options]);
  const selectedId = selectedOption?.id;

  return useMemo(() => {
    const selectedShape = shapes.find(
      ({ optionId }) => optionId === selectedId,
    );
    if (!selectedShape) return [];
    return [
      ...createUnselectedLines(
        shapes.filter((shape) => shape !== selectedShape),
        colors,
        (optionId) => planner.chooseOption(optionId),
      ),
      ...createSelectedLines(selectedShape, colors),
    ];
  }, [colors, planner, selectedId, shapes]);
}
