import { useAccountAction } from "@/hooks/use-account-action";
import type { AccountFailure } from "@/lib/account/account-failure";
import type { ProfileFields } from "@/lib/profile/profile-store";

import { useRider } from "./use-rider";

interface ProfileEditor {
  failure: AccountFailure | null;
  /** Saves on the phone and queues the upload, so it works offline. It never rejects. */
  saveFields: (fields: Partial<ProfileFields>) => Promise<void>;
}

export function useProfileEditor(onSaved?: () => void): ProfileEditor {
  const rider = useRider();
  const { failure, runOperation } = useAccountAction();

  return {
    failure,
    saveFields: (fields) =>
      runOperation(async () => {
        await rider?.profile.updateProfile(fields);
        onSaved?.();
      }),
  };
}
