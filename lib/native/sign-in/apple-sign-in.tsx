import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import type { ReactNode } from "react";

import { RADIUS, SIZE } from "@/constants/theme";
import type {
  ProviderButtonProps,
  PlatformSignInService,
} from "@/lib/account/platform-sign-in";
import type { PlatformSignInRequest } from "@/lib/api/types";

function AppleButton({ scheme, onPress }: ProviderButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === "dark" ? WHITE : BLACK}
      cornerRadius={RADIUS.card}
      onPress={() => onPress()}
      style={{ height: SIZE.button }}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_REQUEST_CANCELED"
  );
}

async function requestCredential(): Promise<PlatformSignInRequest | null> {
  // The token holds only the digest, so a leaked token cannot be replayed without `nonce`.
  const nonce = randomUUID();
  try {
    const { identityToken } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error("Apple returned no identityToken");
    return { provider: "apple", id_token: identityToken, nonce };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const appleSignIn: PlatformSignInService = {
  provider: "apple",
  ProviderButton: AppleButton,
  requestCredential,
};
