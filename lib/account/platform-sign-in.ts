import type { ColorScheme } from "@/constants/theme";
import type { PlatformProvider, PlatformSignInRequest } from "@/lib/api/types";

export interface ProviderButtonProps {
  scheme: ColorScheme;
  onPress: () => void;
}

/** Sign-in with the phone's Apple or Google account. */
export interface PlatformSignInService {
  provider: PlatformProvider;
  /** The provider's own button, which meets its branding rules. */
  ProviderButton: React.ComponentType<ProviderButtonProps>;
  /** Shows the provider's dialog. Resolves to null if the rider cancels it. */
  requestCredential(): Promise<PlatformSignInRequest | null>;
}
