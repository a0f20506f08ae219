import { createStore, type StoreApi } from "zustand/vanilla";

import { type LatLon, toLatLon } from "@/lib/geo/coordinates";
import type { LocationMonitor } from "@/lib/location/location-monitor";
import { DEFAULT_CAMERA, fitCameraToPoints } from "@/lib/map/cameras";
import type { MapCamera } from "@/lib/map/map-view-props";

import { type PlannerState, selectOptions } from "./planner-state";
import { ENDPOINT_NAMES, getEndpointPlace } from "./trip";

const SPAN_METERS = 3000;

/** Points the Routes map at the rider, at the place just chosen, or at the routes. */
export class PlannerCamera {
  /** `camera` is null while the map stays where the rider left it. */
  readonly store = createStore<{ camera: MapCamera | null }>(() => ({
    camera: DEFAULT_CAMERA,
  }));

  private isWaitingForFix = true;

  constructor(
    private readonly plannerStore: StoreApi<PlannerState>,
    private readonly location: LocationMonitor,
  ) {
    plannerStore.subscribe((state, previous) =>
      this.followPlanner(state, previous),
    );
    location.store.subscribe(({ position }, previous) => {
      if (this.isWaitingForFix && position && position !== previous.position)
        this.showPoint(position);
    });
  }

  releaseCamera(): void {
    this.setCamera(null);
  }

  /** Shows the routes, or else the rider. The last position may be stale, so the next fix centres the map again. */
  recenterMap(): void {
    const options = selectOptions(this.plannerStore.getState());
    if (options.length > 0) {
      const positions = options.flatMap(({ geometry }) => geometry.coordinates);
      return this.setCamera(fitCameraToPoints(positions.map(toLatLon)));
    }
    const { position } = this.location.store.getState();
    if (position) this.showPoint(position);
    this.isWaitingForFix = true;
  }

  private followPlanner(state: PlannerState, previous: PlannerState): void {
    if (state.search?.status === "found") {
      const isChoiceAfterPan =
        state.chosenOptionId !== previous.chosenOptionId &&
        this.store.getState().camera === null;
      if (state.search !== previous.search || isChoiceAfterPan)
        this.recenterMap();
    } else if (state.isFormOpen) {
      this.showChangedPlace(state, previous);
    } else if (previous.isFormOpen) {
      this.recenterMap();
    }
  }

  private showChangedPlace(state: PlannerState, previous: PlannerState): void {
    for (const name of ENDPOINT_NAMES) {
      const place = getEndpointPlace(state.trip[name]);
      if (!place || state.trip[name] === previous.trip[name]) continue;
      // A pin is dropped where the rider is already looking.
      if (place.kind === "pin") this.releaseCamera();
      else this.showPoint(place);
    }
  }

  private showPoint({ lat, lon }: LatLon): void {
    const center = { lat, lon };
    this.setCamera({ kind: "center", center, spanMeters: SPAN_METERS });
  }

  private setCamera(camera: MapCamera | null): void {
    this.isWaitingForFix = false;
    this.store.setState({ camera });
  }
}
