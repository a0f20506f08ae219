export const account = {
  sessionExpired: {
    title: "Your sign-in has expired",
    message:
      "You can keep riding. New rides stay on this phone until you sign in again.",
    action: "Sign in again",
  },
} as const;
