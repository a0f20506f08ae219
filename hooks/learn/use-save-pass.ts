import { useEffect, useState } from "react";

import { useRider } from "@/hooks/account/use-rider";
import { useAppCore } from "@/hooks/use-app-core";
import { completeLesson, type QuizPass } from "@/lib/learning/complete-lesson";

export type PassStatus = "guest" | "saving" | "saved" | "failed";

interface SavePass {
  status: PassStatus;
  retrySave: () => void;
}

/** Saves a pass as soon as there is a rider, so a guest who signs in keeps it. */
export function useSavePass({ lessonId, scorePercent }: QuizPass): SavePass {
  const { usage } = useAppCore();
  const rider = useRider();
  const [status, setStatus] = useState<PassStatus>("saving");

  useEffect(() => {
    if (!rider || status !== "saving") return;
    completeLesson(
      { lessonId, scorePercent },
      rider.lessonProgress,
      usage,
    ).then(
      () => setStatus("saved"),
      () => setStatus("failed"),
    );
  }, [lessonId, rider, scorePercent, status, usage]);

  return {
    status: rider ? status : "guest",
    retrySave: () => setStatus("saving"),
  };
}
