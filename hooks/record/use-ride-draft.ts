import { useRouter } from "expo-router";
import { useEffect, useState } from "react";

import type { RideDraft } from "@/lib/recording/ride-draft";

import { useRecorder } from "./use-recorder";

/** Returns the finished ride, and keeps it while the screen closes. A screen that opens with none goes back to the tabs. */
export function useRideDraft(): RideDraft | null {
  const router = useRouter();
  const draft = useRecorder((state) => state.draft);
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);

  useEffect(() => {
    if (!lastDraft) router.dismissTo("/");
  }, [lastDraft, router]);

  return lastDraft;
}
