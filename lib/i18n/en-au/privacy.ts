export const privacy = {
  title: "Privacy",
  updated: "Updated 8 January 2027",
  summary: {
    title: "Your rides are yours",
    message:
      "Other riders can’t see them. Wattleway has no ads and no trackers, and you can delete everything at any time.",
  },
  sections: {
    account: {
      title: "Your account",
      text: "Our server keeps your e-mail address, ability, units and weekly goal, and your weight if you give it. If you sign in with Apple or Google, it also keeps the ID that they give us. It doesn’t keep your name or photo.\n\nGuests have no account.",
    },
    rides: {
      title: "Your rides and progress",
      text: "When you save a ride, its title, times, figures and GPS track are backed up to our server, along with your badges and passed lessons. A track shows where you started and finished.\n\nA ride that you discard is never uploaded.",
    },
    location: {
      title: "Your location",
      text: "Wattleway uses your location while Routes or Record is on screen. It uses it in the background only between Start and Finish.",
    },
    searches: {
      title: "Route searches",
      text: "To suggest places, the app sends our server what you type and where you are. To find a route, or a new one after a wrong turn, it sends the start and the destination. These requests don’t name your account, and the server doesn’t store them or write them to its logs.",
    },
    phone: {
      title: "On this phone",
      text: "The app keeps your rides, profile and lessons here, so that it works offline. Home, Work and recent places aren’t backed up to our server.\n\nSigning out hides your data until you sign in again. Your phone’s own backup may include it.",
    },
    usage: {
      title: "Usage counts",
      text: "We count app launches, route searches, rides started and saved, lessons completed, badges earned and GPX exports. Each is one daily total for everyone, with no account, phone or location attached.\n\nTo limit abuse, the server keeps a scrambled form of your network address, and of any e-mail address that asks for a code, for up to two hours.",
    },
    others: {
      title: "Other companies",
      text: "Apple or Google draws the map, so they can see which area you’re looking at. They also know if you use their sign-in. Our e-mail provider delivers your sign-in codes, and your phone’s speech service reads out directions.\n\nA ride that you export goes only where you send it.",
    },
    deletion: {
      title: "Deleting your data",
      text: "Deleting a ride erases it and its track. The server keeps only its ID, so that your other phones remove it too.\n\nDelete account, in Profile, erases all of your data from our server and from this phone. On any other phone, remove the app to erase its copy.",
    },
  },
  credits: {
    title: "Data credits",
    sections: {
      openStreetMap: {
        title: "Routes and places",
        site: "openstreetmap.org",
        text: "© OpenStreetMap contributors, under the Open Database Licence. Some regional data is ©\u00a0OpenMapTiles.",
      },
      geoNames: {
        title: "Suburbs and towns",
        site: "geonames.org",
        text: "From GeoNames, under CC BY 4.0, with some names shortened.",
      },
      elevation: {
        title: "Elevation",
        site: "spatial.nsw.gov.au",
        text: "© State of NSW (Spatial Services), under CC BY 3.0, resampled.",
      },
      boundary: {
        title: "State boundary",
        site: "abs.gov.au",
        text: "© Australian Bureau of Statistics, under CC BY 4.0, modified.",
      },
      font: {
        title: "Typeface",
        site: "github.com/rsms/inter",
        text: "Inter, by the Inter Project Authors, under the SIL Open Font License 1.1.",
      },
      icons: {
        title: "Icons",
        site: "pictogrammers.com",
        text: "Material Design Icons, by Pictogrammers, under the Apache License 2.0.",
      },
    },
  },
} as const;
