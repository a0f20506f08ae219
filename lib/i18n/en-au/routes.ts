import { common } from "./common";

const NSW_ONLY = "Routes are available within New South Wales only.";

export const routes = {
  whereTo: "Where to?",
  currentLocation: "Current location",
  useLocation: "Use my location",
  findRoutes: "Find routes",
  endpoint: {
    start: {
      label: "Start",
      placeholder: "Type a start",
      change: "Type a start",
    },
    destination: {
      label: "Destination",
      placeholder: "Where to?",
      change: "Change destination",
    },
  },
  clearField: "Clear {{label}}",
  swap: "Swap start and destination",
  editTrip: "Edit trip from {{start}} to {{destination}}",
  shortcut: {
    home: {
      set: "Set Home",
      change: "Change Home",
      remove: "Remove Home",
      placeholder: "Your home address",
    },
    work: {
      set: "Set Work",
      change: "Change Work",
      remove: "Remove Work",
      placeholder: "Your work address",
    },
    storageError: {
      title: "That change wasn’t saved",
      message: "Free up some space on your phone, then make it again.",
    },
  },
  suggestions: "Suggestions",
  searchingPlaces: "Searching…",
  recents: "Recent",
  clearRecents: "Clear",
  pinHint:
    "Type a suburb, street or place in NSW, or press and hold the map to drop a pin.",
  placeKind: {
    suburb: "Suburb",
    town: "Town",
    street: "Street",
    address: "Address",
    station: "Station",
    wharf: "Wharf",
    park: "Park",
    beach: "Beach",
    school: "School",
    university: "University",
    hospital: "Hospital",
    shop: "Shop",
    bike_shop: "Bike shop",
    food: "Food and drink",
    sport: "Sport",
    accommodation: "Place to stay",
    landmark: "Landmark",
    other: "Place",
    home: "Home",
    work: "Work",
    pin: "Dropped pin",
  },
  locationOff: {
    title: "Location is off",
    message:
      "Turn it on in Settings to see where you are on the map. You can still find routes by typing a start.",
  },
  loading: {
    title: "Finding routes…",
    message: "Looking for cycleways and quiet streets.",
  },
  failure: {
    offline: {
      title: common.offline,
      message: "Searching needs a connection. Reconnect, then try again.",
    },
    timeout: {
      title: "That took too long",
      message: "Your connection may be slow. Have another go.",
    },
    rate_limited: {
      title: "That’s a lot of searches",
      message: "Wait a minute, then try again.",
    },
    server_error: {
      title: "We couldn’t search just now",
      message: "Wattleway isn’t answering. Try again in a moment.",
    },
    location_off: {
      title: "Location is off",
      message: "Type a place instead, or turn location on in Settings.",
    },
    location_approximate: {
      title: "Your location is only approximate",
      message: "Type a place instead, or turn on precise location in Settings.",
    },
    location_unknown: {
      title: "We can’t tell where you are",
      message: "Type a place instead, or try again near a window or outside.",
    },
    location_outside_nsw: {
      title: NSW_ONLY,
      message:
        "You’re outside NSW right now. Type a place in NSW instead of your location.",
    },
    outside_nsw: {
      title: NSW_ONLY,
      message: "Choose a start and destination in NSW.",
    },
    no_place: {
      title: "No places found",
      message: "Check the spelling, or try a street, suburb or station nearby.",
    },
    same_place: {
      title: "Start and destination are the same",
      message: "Choose somewhere else to ride to.",
    },
    no_route: {
      title: "No bike route found",
      message: "Try a place closer to a street or bike path.",
    },
  },
  found_one: "1 route found",
  found_other: "{{count}} routes found",
  label: { easy: "Easy", balanced: "Balanced", direct: "Direct" },
  routeTitle: "{{label}} route",
  suitsYou: "Suits you",
  climb: "{{height}} climb",
  cardWarning: {
    busy_road: "Busy road",
    motorway: "Motorway",
    unsealed: "Unsealed",
    walk: "Walk",
    steps: "Steps",
  },
  shortWalk: "Short walk",
  noBusyRoads: "No riding on busy roads",
  showDetails: "Details",
  ride: "Ride this route",
  roadType: {
    cycleway: "Cycleway",
    quiet: "Quiet street",
    moderate: "Moderate road",
    busy: "Busy road",
    walk: "Walk",
  },
  warning: {
    busy_road: "Busy road for {{distance}}",
    motorway: "Motorway for {{distance}}",
    steps_one: "Carry your bike on a flight of steps",
    steps_other: "Carry your bike on {{count}} flights of steps",
    walk: "Walk your bike for {{distance}}",
    unsealed: "May be unsealed for {{distance}}",
    steep_climb: "Steep climb for {{distance}}",
    uncontrolled_crossing_one: "Cross a busy road with no lights",
    uncontrolled_crossing_other: "Cross {{count}} busy roads with no lights",
  },
  details: {
    roadMix: "Road mix",
    elevation: "Elevation",
    elevationChart: "Elevation between {{lowest}} and {{highest}}",
    turns: "Turns",
    showAllTurns: "See all {{count}}",
    showFewerTurns: "See fewer",
    gpxTitle: "{{title}} to {{destination}}",
  },
} as const;
