import type { ColorScheme } from "@/constants/theme";
import type { PlatformProvider, PlatformSignInRequest } from "@/lib/api/types";

export interface NativeButtonProps {
  scheme: ColorScheme;
  onPress: () => void;
}

/** Sign-in with the phone's Apple or Google account. */
export interface PlatformSignInService {
  provider: PlatformProvider;
  /** Apple's own button. Google's guidelines let the app draw its button. */
  NativeButton?: React.ComponentType<NativeButtonProps>;
  /** Shows the provider's dialog. Resolves to null if the rider cancels it. */
  requestCredential(): Promise<PlatformSignInRequest | null>;
}
