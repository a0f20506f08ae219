import { useEffect, useState } from "react";

import { useAppCore } from "@/hooks/use-app-core";
import { useServices } from "@/hooks/use-services";
import type { PlatformSignInService } from "@/lib/account/platform-sign-in";
import { ignoreError } from "@/lib/ignore-error";

const RETRY_INTERVAL_MS = 5000;

/** Returns the build's Apple or Google sign-in, once the server has confirmed that it accepts it. */
export function usePlatformSignIn(): PlatformSignInService | null {
  const { api } = useAppCore();
  const { platformSignIn } = useServices();
  const [isAccepted, setIsAccepted] = useState<boolean | null>(null);
  const provider = platformSignIn?.provider;

  useEffect(() => {
    if (!provider || isAccepted !== null) return;
    const checkProvider = (): void => {
      api
        .getAuthMethods()
        .then(({ providers }) => setIsAccepted(providers.includes(provider)))
        .catch(ignoreError);
    };
    checkProvider();
    const intervalId = setInterval(checkProvider, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [api, isAccepted, provider]);

  return isAccepted ? platformSignIn : null;
}
