export const recording = {
  notification: {
    title: "Ride in progress",
    body: "Wattleway uses your location until you finish.",
  },
  defaultTitle: {
    morning: "Morning ride",
    afternoon: "Afternoon ride",
    evening: "Evening ride",
    night: "Night ride",
    destination: "Ride to {{destination}}",
  },
} as const;
