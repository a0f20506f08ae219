import { Platform } from "react-native";

import type { PlatformSignInService } from "@/lib/account/platform-sign-in";

import { appleSignIn } from "./apple-sign-in";
import { createGoogleSignIn } from "./google-sign-in";

/** Returns null for an Android build with no `googleWebClientId`. */
export function selectPlatformSignIn(
  googleWebClientId: string | undefined,
): PlatformSignInService | null {
  if (Platform.OS === "ios") return appleSignIn;
  return googleWebClientId ? createGoogleSignIn(googleWebClientId) : null;
}
