export const record = {
  start: "Start",
  pause: "Pause",
  resume: "Resume",
  finish: "Finish",
  acknowledge: "Got it",
  time: "Time",
  speed: "Speed",
  unknownSpeed: "Speed not known",
  gps: {
    searching: "Finding GPS…",
    good: "GPS good",
    weak: "GPS weak",
    lost: "No GPS",
    accuracy: "±{{distance}}",
  },
  phase: {
    recording: "Recording",
    "auto-paused": "Auto-paused",
    paused: "Paused",
    unfinished: "Unfinished ride",
  },
  phaseHint: {
    "auto-paused": "Resumes when you move",
    paused: "Tap Resume to carry on",
    unfinished: "Tap Resume to carry on",
  },
  rideBar: "{{status}}. Go to your ride",
  route: {
    destination: "To {{destination}}",
    remove: "Remove route",
    remainingDistance: "{{distance}} to\u00a0go",
    remainingTime: "About {{duration}}",
  },
  map: {
    headingUp: "Turn the map with me",
    northUp: "Keep north at the top",
    mute: "Mute directions",
    unmute: "Unmute directions",
  },
  guidance: {
    approaching: {
      title: "Head to the route",
      message: "Directions start on the blue line.",
    },
    offRoute: {
      title: "Off the route",
      idle: "Head back, or ride on for a new route.",
      loading: "Finding a new route…",
      failed: "We couldn’t find a new route. Head back to the blue line.",
      offline: "You're offline. Head back to the blue line.",
      action: "Reroute",
    },
    arrived: { title: "You’ve arrived", action: "Finish here" },
  },
  disclosure: {
    title: "Your location makes the ride",
    purpose:
      "Wattleway collects your precise location to map your ride, measure it and call your turns.",
    background:
      "It keeps going with the screen off, and when the app is closed or not in use.",
    end: "It stops when you tap Finish.",
    server:
      "The track of a ride you save goes to our server, as a backup. Other riders can’t see it.",
    nextStep: "Your phone will ask for permission next.",
    accept: "Continue",
    decline: "Not now",
  },
  permission: {
    denied: {
      title: "We can’t find you yet",
      message:
        "Allow location in Settings so Wattleway can map and measure your ride.",
    },
    approximate: {
      title: "We need your exact location",
      message:
        "Yours is only approximate. Switch on precise location in Settings to record.",
    },
    "switched-off": {
      title: "Switch on location",
      message:
        "It’s off for the whole phone. Switch it on in Settings to record a ride.",
    },
  },
  whileUsing: {
    title: "Recording may stop in the background",
    message: "Location is only allowed while you’re using the app.",
    action: "Allow always",
  },
  mountLaw: {
    title: "Mount it or pocket it",
    message:
      "By NSW law, your phone must be in a mount on the bike if you look at it while riding.",
  },
  warning: {
    "not-asked": {
      title: "Location not allowed",
      message: "Allow it again to keep recording.",
      action: "Allow location",
    },
    denied: {
      title: "Location not allowed",
      message: "Allow it in Settings to keep recording.",
    },
    approximate: {
      title: "Precise location is off",
      message: "Switch it on in Settings to keep recording.",
    },
    "switched-off": {
      title: "Location is switched off",
      message: "Switch it on to keep recording.",
    },
    "start-failed": {
      title: "Recording didn’t start",
      message: "Your phone wouldn’t start its GPS.",
    },
    "signal-lost": {
      title: "No GPS signal",
      message: "Move into the open, or check your location settings.",
    },
    "signal-weak": {
      title: "Weak GPS signal",
      message: "Your track picks up again when it improves.",
    },
    "storage-full": {
      title: "Your phone’s storage is full",
      message: "Still recording. Don’t close Wattleway until you’ve saved.",
    },
  },
  lock: {
    lock: "Lock screen",
    unlock: "Unlock screen",
    hint: "Hold to unlock",
  },
  finishSheet: {
    title: "Finish this ride?",
    message: "You can look it over before you save it.",
    tooShortMessage:
      "This ride can’t be saved yet. $t(record.summary.tooShort.message)",
    confirm: "Finish ride",
    cancel: "Keep riding",
  },
  recovery: {
    title: "You have an unfinished ride",
    message: "Wattleway closed along the way, but your ride so far is safe.",
  },
  summary: {
    title: "Nice riding!",
    save: "Save ride",
    discard: "Discard",
    tooShort: {
      heading: "That was quick",
      title: "Too short to save",
      message:
        "A ride needs at least {{metres}} metres and {{seconds}} seconds on the move.",
    },
    discardSheet: {
      title: "Discard this ride?",
      message:
        "It will be gone for good, and won’t count towards your totals or badges.",
      confirm: "Discard ride",
    },
    failure: {
      storage: {
        title: "Couldn’t save to this phone",
        message:
          "Your ride is still here. Upload it now, or free up some space and save again.",
      },
      upload: {
        title: "Couldn’t upload your ride",
        message:
          "It’s still here, so keep Wattleway open. Check your connection, or free up some space and save again.",
      },
      action: "Upload now",
    },
  },
  titleField: {
    label: "Ride title",
    empty: "Give your ride a title.",
    too_long: "Keep the title to {{max}} characters or fewer.",
  },
  caloriesInfo: {
    title: "About this estimate",
    message:
      "Calories depend on your speed, moving time and weight. With no weight in your profile, we assumed {{weight}} kg.",
    action: "Add my weight",
  },
  co2Info: {
    title: "About CO₂ saved",
    message:
      "We assume this ride replaced a car trip of the same length. An average car emits about {{grams}} g of CO₂ for each kilometre.",
  },
} as const;
