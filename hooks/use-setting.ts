import { useStore } from "zustand";

import { ignoreError } from "@/lib/ignore-error";
import type { Settings } from "@/lib/settings/settings-store";

import { useAppCore } from "./use-app-core";

/** Returns a device setting and its setter. With full storage, a change lasts until the app closes. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useAppCore();
  return [
    useStore(settings, (state) => state[name]),
    (value) =>
      void Promise.resolve(settings.setState({ [name]: value })).catch(
        ignoreError,
      ),
  ];
}
