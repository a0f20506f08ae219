import { useRef, useState } from "react";

import {
  type AccountFailure,
  classifyAccountFailure,
} from "@/lib/account/account-failure";

import { useAppCore } from "./use-app-core";

export interface AccountAction {
  isBusy: boolean;
  failure: AccountFailure | null;
  /** Never rejects. It ignores `operation` while an earlier one is running. */
  runOperation: (operation: () => Promise<unknown>) => Promise<void>;
  clearFailure: () => void;
}

/** Holds the progress and the failure of a sign-in step or a change to the account. */
export function useAccountAction(): AccountAction {
  const { deviceStatus } = useAppCore();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  // Autofill can send two change events before React renders `isBusy`.
  const isRunning = useRef(false);

  async function runOperation(
    operation: () => Promise<unknown>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await operation();
    } catch (error) {
      setFailure(
        classifyAccountFailure(error, deviceStatus.getState().isOnline),
      );
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return {
    isBusy,
    failure,
    runOperation,
    clearFailure: () => setFailure(null),
  };
}
