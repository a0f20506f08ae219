import { createStore } from "zustand/vanilla";

import type { PublicApi } from "@/lib/api/public-api";
import type { SessionManager } from "@/lib/auth/session-manager";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { LatLon } from "@/lib/geo/coordinates";
import type { LocationMonitor } from "@/lib/location/location-monitor";
import { canRecord } from "@/lib/location/location-service";
import type { Recorder } from "@/lib/recording/recorder";
import type { UsageCounter } from "@/lib/usage/usage-counter";

import { findPermissionFailure } from "./current-position";
import { createPin, type Place, type ShortcutName } from "./place";
import {
  INITIAL_PLANNER_STATE,
  type PlannerState,
  selectView,
} from "./planner-state";
import { findRouteOptions, resolveTypedEndpoints } from "./route-search";
import type { SavedPlaces } from "./saved-places";
import { classifySearchFailure, EndpointError } from "./search-failure";
import {
  BLANK_ENDPOINT,
  CURRENT_LOCATION,
  type Endpoint,
  type EndpointName,
  findBlankEndpoint,
  isBlank,
  type Trip,
} from "./trip";

interface PlannerDependencies {
  api: PublicApi;
  deviceStatus: DeviceStatusStore;
  location: LocationMonitor;
  recorder: Recorder;
  savedPlaces: SavedPlaces;
  session: SessionManager;
  usage: UsageCounter;
}

/** The state of the Routes tab: the trip being entered, its search, and the chosen option. */
export class RoutePlanner {
  readonly store = createStore<PlannerState>(() => INITIAL_PLANNER_STATE);

  private searchController: AbortController | null = null;

  constructor(private readonly dependencies: PlannerDependencies) {
    const { location, recorder, session } = dependencies;
    // A guest's trip survives sign-in. A rider's trip can reveal their home, so sign-out clears it.
    session.subscribeToRider((rider) => {
      if (rider) return () => this.clearTrip();
    });
    recorder.store.subscribe(({ status }, previous) => {
      if (status === "finished" && previous.status !== "finished")
        this.clearTrip();
    });
    location.store.subscribe(({ permission }, previous) => {
      if (canRecord(permission) && findPermissionFailure(previous.permission))
        this.resumeWithLocation();
    });
  }

  /** Opens the trip form with the keyboard on `name`. */
  editEndpoint(name: EndpointName): void {
    this.openForm();
    this.store.setState({ activeEndpoint: name, isEditing: true });
  }

  setEndpointText(name: EndpointName, text: string): void {
    this.store.setState(({ trip }) => ({
      trip: { ...trip, [name]: { kind: "text", text } },
      activeEndpoint: name,
      isEditing: true,
    }));
  }

  /** Fills the active endpoint, then moves to the other one if it is blank. */
  chooseEndpoint(endpoint: Endpoint): void {
    this.openForm();
    const { trip, activeEndpoint } = this.store.getState();
    this.setTrip({ ...trip, [activeEndpoint]: endpoint }, activeEndpoint);
  }

  /** Gives `place` to the shortcut editor if it is open, else to the active endpoint. */
  choosePlace(place: Place): void {
    if (this.store.getState().editedShortcut) this.saveShortcut(place);
    else this.chooseEndpoint({ kind: "place", place });
  }

  dropPin(point: LatLon): void {
    this.choosePlace(createPin(point));
  }

  swapEndpoints(): void {
    const { start, destination } = this.store.getState().trip;
    this.setTrip({ start: destination, destination: start }, "destination");
  }

  setEditing(isEditing: boolean): void {
    this.store.setState({ isEditing });
  }

  editShortcut(name: ShortcutName): void {
    this.store.setState({
      editedShortcut: name,
      shortcutText: "",
      isEditing: true,
    });
  }

  setShortcutText(shortcutText: string): void {
    this.store.setState({ shortcutText });
  }

  /** Sets the edited shortcut, or removes it if `place` is null, and closes its editor. */
  saveShortcut(place: Place | null): void {
    const { editedShortcut } = this.store.getState();
    if (!editedShortcut) return;
    void this.dependencies.savedPlaces.setShortcut(editedShortcut, place);
    this.goBack();
  }

  /** Searches, or moves to an endpoint that is still blank. It can prompt for location, and never rejects. */
  async findRoutes(): Promise<void> {
    const blankEndpoint = findBlankEndpoint(this.store.getState().trip);
    if (blankEndpoint) return this.editEndpoint(blankEndpoint);

    this.searchController?.abort();
    this.searchController = new AbortController();
    const { signal } = this.searchController;
    this.store.setState({
      search: { status: "loading" },
      chosenOptionId: null,
      activeEndpoint: "destination",
      isEditing: false,
    });
    try {
      await this.runSearch(signal);
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error);
    }
  }

  chooseOption(optionId: string): void {
    this.store.setState({ chosenOptionId: optionId });
  }

  /** Closes the top view. Closing the results cancels a search that is loading. */
  goBack(): void {
    const state = this.store.getState();
    const view = selectView(state);
    if (view === "shortcut")
      this.store.setState({
        editedShortcut: null,
        isEditing: state.isFormOpen,
      });
    else if (view === "results") this.openForm();
    else this.clearTrip();
  }

  /** Moves the keyboard to a blank endpoint. If there is none, closes it and leaves `activeEndpoint` active. */
  private setTrip(trip: Trip, activeEndpoint: EndpointName): void {
    const blankEndpoint = findBlankEndpoint(trip);
    this.store.setState({
      trip,
      activeEndpoint: blankEndpoint ?? activeEndpoint,
      isEditing: blankEndpoint !== undefined,
    });
  }

  private openForm(): void {
    this.searchController?.abort();
    const { isFormOpen, trip } = this.store.getState();
    this.store.setState({
      trip: isFormOpen ? trip : { ...trip, start: this.getDefaultStart() },
      isFormOpen: true,
      search: null,
    });
  }

  private getDefaultStart(): Endpoint {
    const { permission } = this.dependencies.location.store.getState();
    return findPermissionFailure(permission)
      ? BLANK_ENDPOINT
      : CURRENT_LOCATION;
  }

  /** Continues the trip once the rider has granted location in the system settings. */
  private resumeWithLocation(): void {
    const { search, trip } = this.store.getState();
    if (search?.status === "failed") {
      void this.findRoutes();
    } else if (isBlank(trip.start)) {
      this.setTrip({ ...trip, start: CURRENT_LOCATION }, "destination");
    }
  }

  private clearTrip(): void {
    this.searchController?.abort();
    this.store.setState(INITIAL_PLANNER_STATE);
  }

  private async runSearch(signal: AbortSignal): Promise<void> {
    const { api, location, savedPlaces, usage } = this.dependencies;
    const context = { api, location, signal };

    const typedTrip = this.store.getState().trip;
    const trip = await resolveTypedEndpoints(typedTrip, context);
    if (signal.aborted) return;
    this.store.setState({ trip });
    void savedPlaces.addRecentTrip(trip);

    const options = await findRouteOptions(trip, context);
    if (signal.aborted) return;
    this.store.setState({ search: { status: "found", options } });
    usage.countEvent("route_searched");
  }

  private reportFailure(error: unknown): void {
    const { isOnline } = this.dependencies.deviceStatus.getState();
    const failure = classifySearchFailure(error, isOnline);
    this.store.setState({
      search: { status: "failed", failure },
      activeEndpoint:
        error instanceof EndpointError ? error.endpointName : "destination",
    });
  }
}
