import {
  GoogleSignin,
  GoogleSigninButton,
} from "@react-native-google-signin/google-signin";
import type { ReactNode } from "react";

import { SIZE } from "@/constants/theme";
import type {
  PlatformSignInService,
  ProviderButtonProps,
} from "@/lib/account/platform-sign-in";
import type { PlatformSignInRequest } from "@/lib/api/types";
import { ignoreError } from "@/lib/ignore-error";

function GoogleButton({ scheme, onPress }: ProviderButtonProps): ReactNode {
  return (
    <GoogleSigninButton
      color={scheme}
      size={GoogleSigninButton.Size.Wide}
      onPress={onPress}
      style={{ width: "100%", height: SIZE.button }}
    />
  );
}

async function requestCredential(
  webClientId: string,
): Promise<PlatformSignInRequest | null> {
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
}

/** `webClientId` becomes the audience of the id token. */
export function createGoogleSignIn(webClientId: string): PlatformSignInService {
  return {
    provider: "google",
    ProviderButton: GoogleButton,
    requestCredential: () => requestCredential(webClientId),
  };
}
