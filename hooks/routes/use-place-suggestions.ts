import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import type { LatLon } from "@/lib/geo/coordinates";
import { PlaceSuggester, type Suggestions } from "@/lib/routes/place-suggester";
import { selectSearchOrigin } from "@/lib/routes/trip";

interface PlaceSearch {
  suggestions: Suggestions;
  retrySearch: () => void;
}

export function usePlaceSuggestions(query: string): PlaceSearch {
  const { api, deviceStatus, location, planner } = useAppCore();
  const [suggester] = useState(() => new PlaceSuggester(api, deviceStatus));

  function getOrigin(): LatLon | null {
    const { trip, activeEndpoint } = planner.store.getState();
    const { position } = location.store.getState();
    return selectSearchOrigin(trip, activeEndpoint, position);
  }

  const startSearch = useEffectEvent((text: string) =>
    suggester.setQuery(text, getOrigin()),
  );

  useEffect(() => {
    startSearch(query);
    return () => suggester.cancelQuery();
  }, [query, suggester]);

  return {
    suggestions: useStore(suggester.store),
    retrySearch: () => suggester.retryQuery(query, getOrigin()),
  };
}
