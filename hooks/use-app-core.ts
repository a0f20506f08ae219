import { createContext, use } from "react";

import type { AppCore } from "@/lib/app-core";

export const AppCoreContext = createContext<AppCore | null>(null);

export function useAppCore(): AppCore {
  const core = use(AppCoreContext);
  if (!core) throw new Error("useAppCore was called outside AppCoreContext");
  return core;
}
