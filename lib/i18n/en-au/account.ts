export const account = {
  signIn: {
    tagline: "Find your way by bike in NSW",
    title: "Sign in to keep your rides",
    or: "or",
    emailLabel: "E-mail address",
    emailPlaceholder: "you@example.com",
    emailMissing: "Enter your e-mail address.",
    emailMalformed: "That isn’t a full e-mail address.",
    emailOfOtherRider: "Finish your ride before you switch accounts.",
    requestCode: "E-mail me a code",
    enterEarlierCode: "I already have a code",
    signingIn: "Signing in",
    continueAsGuest: "Continue as guest",
    guestHint: "Guests can find routes and read lessons.",
    notNow: "Not now",
  },
  code: {
    title: "Check your inbox",
    message: "Enter the code that we sent to",
    label: "6-digit code",
    resend: "Send a new code",
    resendCountdown: "Send a new code in {{time}}",
    changeEmail: "Change e-mail",
  },
  failure: {
    offline: {
      title: "You're offline",
      message: "Connect to the internet, then try again.",
    },
    unreachable: {
      title: "Can’t reach Wattleway",
      message: "Check your connection, then try again.",
    },
    rateLimited: {
      title: "Too many requests",
      message: "Try again in {{delay}}.",
    },
    invalidEmail: {
      title: "Can’t send to that address",
      message: "Check it for typos, or use another one.",
    },
    invalidCode: {
      title: "Code not valid",
      message: "It may be mistyped or expired.",
    },
    tooManyAttempts: {
      title: "Too many attempts",
      message: "That code no longer works. Send a new one.",
    },
    platformRefused: {
      title: "That sign-in didn’t work",
      message: "Try again, or use an e-mail code.",
    },
    storageFailed: {
      title: "Couldn’t save to this phone",
      message: "Free up some space, then try again.",
    },
  },
  sessionExpired: {
    title: "Your sign-in has expired",
    message:
      "You can keep riding. New rides stay on this phone until you sign in again.",
    action: "Sign in again",
  },
  firstRide: {
    title: "Before your first ride",
    abilityHint:
      "We’ll highlight the route that suits you. You can change this later in Profile.",
    optional: "Optional",
    submit: "Let’s ride",
    skip: "Skip",
  },
  ability: {
    label: "Ability",
    question: "How do you like to ride?",
    hint: "We’ll highlight the route that suits you.",
    beginner: "Cycleways and quiet streets.",
    intermediate: "Bike lanes and some traffic.",
    confident: "Direct routes, even on busy roads.",
  },
  weight: {
    label: "Weight",
    question: "What do you weigh?",
    fieldLabel: "Weight in kilograms",
    value: "{{weightKg}} kg",
    rowHint: "Used only to estimate calories.",
    hint: "Used only to estimate calories. Leave it blank and we’ll assume {{assumedKg}} kg.",
    error: {
      notNumber: "Enter your weight as a number, such as 72.5.",
      notKilograms: "Enter your weight in kilograms, not pounds or stone.",
      outOfRange: "Enter a weight from {{minKg}} to {{maxKg}} kg.",
    },
  },
  profile: {
    signedIn: "Signed in",
    account: "Your account",
    guestTitle: "You’re here as a guest",
    guestMessage:
      "Sign in to record rides, earn badges and get routes for your ability.",
    riding: "Riding",
    notSet: "Not set",
    preferences: "Preferences",
    units: { label: "Units", km: "Kilometres", mi: "Miles" },
    appearance: {
      label: "Appearance",
      system: "Auto",
      light: "Light",
      dark: "Dark",
    },
    voice: { label: "Voice directions", on: "On", off: "Off" },
    about: "About",
    version: "Version",
  },
  sync: {
    syncNow: "Sync now",
    unsentRides_one: "1 ride isn’t backed up yet",
    unsentRides_other: "{{count}} rides aren’t backed up yet",
    refusedChanges_one: "1 change couldn’t be backed up",
    refusedChanges_other: "{{count}} changes couldn’t be backed up",
    expired: "Backup is paused",
    offline: "Backup resumes when you’re online",
    syncing: "Syncing",
    failed: "Can’t reach Wattleway",
    synced: "All rides backed up",
  },
  readiness: {
    title: "Recording",
    location: {
      label: "Location",
      "not-asked": {
        state: "Not set up",
        hint: "Allow location to record rides.",
      },
      denied: {
        state: "Not allowed",
        hint: "Allow location in Settings to record rides.",
      },
      "switched-off": {
        state: "Switched off",
        hint: "Location is off for the whole phone. Switch it on to record rides.",
      },
      approximate: {
        state: "Approximate",
        hint: "Switch on precise location in Settings to record rides.",
      },
      "while-using": {
        state: "While using",
        hint: "Recording may stop in the background.",
      },
      always: {
        state: "Always",
        hint: "Rides keep recording with the screen off.",
      },
      allow: "Allow location",
      allowAlways: "Allow always",
    },
    battery: {
      label: "Battery",
      hint: "Battery saving can cut a ride short. Set Wattleway to “Unrestricted” or “Don’t optimise”.",
      action: "Battery settings",
    },
  },
  rideInProgress: {
    title: "Finish your ride first",
    message:
      "You have a ride that isn’t saved yet. Save or discard it, then come back.",
    action: "Go to my ride",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your rides, badges and lessons will be here when you sign in again.",
    unsentMessage_one:
      "It’s only on this phone. It can’t upload until you sign in here again, and is lost if you remove the app.",
    unsentMessage_other:
      "They’re only on this phone. They can’t upload until you sign in here again, and are lost if you remove the app.",
    confirm: "Yes, sign out",
    confirmUnsent: "Sign out anyway",
  },
  deletion: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "This erases your profile, rides, badges and lesson progress from our server and from this phone.",
    acknowledgement: "I understand this can’t be undone",
    confirm: "Delete forever",
    signInFirst: "To confirm that it’s you, sign in again first.",
    doneTitle: "Account deleted",
    doneMessage:
      "Your data is gone from our server and from this phone. You can still find routes and read lessons as a guest.",
  },
} as const;
