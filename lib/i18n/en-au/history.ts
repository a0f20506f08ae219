export const history = {
  guest: {
    title: "Your rides will live here",
    message:
      "Sign in to record rides, set a weekly goal and watch your totals grow.",
  },
  empty: {
    title: "No rides yet",
    message:
      "Your first ride starts your totals and your streak. A trip to the shops counts.",
    action: "Record a ride",
  },
  download: {
    loading: "Loading rides",
    offline: {
      title: "$t(common.offline)",
      message:
        "Connect once to load your rides. After that, they stay on this phone.",
    },
    failed: {
      title: "We couldn’t load your rides",
      message: "They’re safe in your account. Have another go in a moment.",
    },
    refreshFailed: {
      title: "We couldn’t check for new rides",
      message: "You can still open the ones on this phone.",
    },
    expired: {
      title: "Sign in to get your rides",
      message: "They’re safe in your account, but not on this phone yet.",
    },
    incomplete: {
      title: "More rides may be on the way",
      message:
        "Your totals will update once this phone has caught up with your account.",
    },
  },
  sync: {
    waiting: "Waiting to upload",
    refused: "Couldn’t upload",
    refusedTitle_one: "A ride couldn’t be uploaded",
    refusedTitle_other: "{{count}} rides couldn’t be uploaded",
    refusedMessage_one: "It’s safe on this phone, but isn’t backed up.",
    refusedMessage_other: "They’re safe on this phone, but aren’t backed up.",
  },
  totals: {
    title: "All time",
    rides_one: "ride",
    rides_other: "rides",
    co2Saved: "kg CO₂ saved",
  },
  week: {
    title: "This week",
    streak: "{{count}}-week streak",
    keepStreak: "Ride this week to keep your streak going.",
    ofGoal: "/ {{goal}}",
    remaining: "{{distance}} to go",
    goalReached: "Goal reached",
    setGoal: "Set a weekly goal",
    changeGoal: "Change weekly goal",
    progress: "{{distance}} of {{goal}}",
    noRides: "No rides this week",
  },
  goal: {
    title: "Weekly goal",
    message:
      "Pick a distance you can manage in an ordinary week. It starts afresh each Monday.",
    presets: "Suggested goals",
    field: "Distance each week",
    save: "Save goal",
    remove: "Remove",
    errors: {
      notNumber: "Enter a distance, such as 30 or 32.5.",
      outOfRange: "Choose a goal from {{min}} to {{max}} {{unit}}.",
    },
  },
  month: {
    detail_one: "1 ride · {{distance}}",
    detail_other: "{{count}} rides · {{distance}}",
  },
  start: { today: "Today, {{time}}", yesterday: "Yesterday, {{time}}" },
  detail: {
    title: "Ride",
    stopped: "Stopped",
    finished: "Finished",
    expandMap: "Explore the map",
    closeMap: "Close the map",
    rename: "Rename ride",
    saveTitle: "Save the new title?",
    discardTitle: "Don’t save",
    delete: "Delete ride",
    deleteTitle: "Delete this ride?",
    deleteMessage:
      "“{{title}}” and its track will be gone from all your phones for good. Your totals will drop, but you keep your badges.",
    confirmDelete: "Delete",
    keep: "Keep ride",
    notFoundTitle: "This ride isn’t here",
    notFoundMessage: "It may have been deleted, on this phone or another one.",
    notFoundAction: "Go to History",
    trackMissingTitle: "The track isn’t on this phone",
    trackMissingMessage:
      "If this ride was backed up, its map, speed and splits come back when you’re online.",
    trackLoading: "Looking for it",
    noTimingTitle: "No speed chart or splits",
    noTimingMessage: "This ride was saved without times along its track.",
  },
  bests: {
    title_one: "Personal best",
    title_other: "Personal bests",
    distance_m: "Longest ride",
    moving_seconds: "Most time riding",
    avg_speed_kmh: "Fastest average",
    comparison: "{{value}} · next best {{nextBest}}",
  },
  speed: {
    title: "Speed",
    top: "Top {{speed}}",
    description: "Speed along the ride. The top speed was {{speed}}.",
  },
  splits: {
    title: "Splits",
    showAll: "See all {{count}}",
    showMore: "See more",
    fastest: "Fastest {{speed}}",
  },
  gpx: {
    export: "Export GPX",
    failedTitle: "Couldn’t export the file",
    failedMessage: "Check that your phone has some free space, then try again.",
  },
} as const;
