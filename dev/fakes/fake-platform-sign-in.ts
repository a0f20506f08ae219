import type { PlatformSignInService } from "@/lib/account/platform-sign-in";
import type { PlatformSignInRequest } from "@/lib/api/types";

import { FakeProviderButton } from "./fake-provider-button";

/** Issues the test token of `email`, which only the dev server accepts. A null `email` cancels the dialog. */
export class FakePlatformSignIn implements PlatformSignInService {
  readonly provider = "apple";
  readonly ProviderButton = FakeProviderButton;

  constructor(public email: string | null) {}

  async requestCredential(): Promise<PlatformSignInRequest | null> {
    if (this.email === null) return null;
    return { provider: this.provider, id_token: `dev:${this.email}` };
  }
}
