import type { Theme } from "@/constants/theme";
import { FONT_FAMILIES } from "@/constants/typography";
import type {
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from "maplibre-gl";

import { API_URL } from "@/dev/preview/preview-network";

import darkLayers from "./map-style-dark.json";
import lightLayers from "./map-style-light.json";

/** The id of both the source and the layer of the app's lines. */
export const LINES_ID = "lines";

const BASEMAP_LAYERS = { light: lightLayers, dark: darkLayers };
const [WEST, SOUTH, EAST, NORTH] = [150.5, -34.25, 151.4, -33.5];

const OUTSIDE_BASEMAP_FILTER: FilterSpecification = [
  "!",
  [
    "within",
    {
      type: "Polygon",
      coordinates: [
        [
          [WEST, SOUTH],
          [EAST, SOUTH],
          [EAST, NORTH],
          [WEST, NORTH],
          [WEST, SOUTH],
        ],
      ],
    },
  ],
];

const LINES_LAYER: LayerSpecification = {
  id: LINES_ID,
  type: "line",
  source: LINES_ID,
  layout: {
    "line-cap": "round",
    "line-join": "round",
    "line-sort-key": ["get", "index"],
  },
  paint: { "line-color": ["get", "color"], "line-width": ["get", "width"] },
};

/** Resolves to false if the server is unreachable. */
export function fetchHasBasemap(): Promise<boolean> {
  return fetch(`${API_URL}/dev/status`)
    .then((response) => response.json())
    .then(
      (status: { has_basemap: boolean }) => status.has_basemap,
      () => false,
    );
}

function createLocalitiesLayer(
  { colors }: Theme,
  hasBasemap: boolean,
): LayerSpecification {
  return {
    id: "localities",
    type: "symbol",
    source: "localities",
    filter: hasBasemap ? OUTSIDE_BASEMAP_FILTER : true,
    layout: {
      "symbol-sort-key": ["-", ["get", "population"]],
      "text-field": ["get", "name"],
      "text-font": [FONT_FAMILIES.semibold],
      "text-size": ["step", ["get", "population"], 11, 20_000, 13],
      "text-max-width": 7,
      "text-padding": 14,
    },
    paint: {
      "text-color": colors.muted,
      "text-halo-color": colors.page,
      "text-halo-width": 1.4,
    },
  };
}

/** Returns the Sydney base map, with locality names wherever it has no tiles. */
export function createMapStyle(
  theme: Theme,
  hasBasemap: boolean,
): StyleSpecification {
  const basemapLayers = hasBasemap
    ? (BASEMAP_LAYERS[theme.scheme] as LayerSpecification[])
    : [];

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      basemap: {
        type: "vector",
        tiles: [`${API_URL}/dev/basemap/{z}/{x}/{y}`],
        bounds: [WEST, SOUTH, EAST, NORTH],
        minzoom: 6,
        maxzoom: 14,
      },
      localities: {
        type: "geojson",
        data: `${API_URL}/dev/localities`,
        maxzoom: 10,
      },
      [LINES_ID]: {
        type: "geojson",
        data: { type: "FeatureCollection", features: [] },
        promoteId: "id",
      },
    },
    layers: [
      ...basemapLayers.filter(({ type }) => type !== "symbol"),
      LINES_LAYER,
      ...basemapLayers.filter(({ type }) => type === "symbol"),
      createLocalitiesLayer(theme, hasBasemap),
    ],
  };
}
