import { GoogleSignin } from "@react-native-google-signin/google-signin";

import type { PlatformSignInService } from "@/lib/account/platform-sign-in";
import { ignoreError } from "@/lib/ignore-error";

/** `webClientId` becomes the audience of the id token. */
export function createGoogleSignIn(webClientId: string): PlatformSignInService {
  return {
    provider: "google",

    async requestCredential() {
      GoogleSignin.configure({ webClientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;

      // Google would otherwise reuse this account on the next sign-in, with no account picker.
      await GoogleSignin.signOut().catch(ignoreError);

      const { idToken } = response.data;
      if (!idToken) {
        throw new Error(
          `Google returned no idToken for webClientId=${webClientId}`,
        );
      }
      return { provider: "google", id_token: idToken };
    },
  };
}
