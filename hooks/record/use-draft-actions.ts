import { useRouter } from "expo-router";
import { useRef, useState } from "react";

import { useRideTitleForm } from "@/hooks/history/use-ride-title-form";
import { useAppCore } from "@/hooks/use-app-core";
import { useServices } from "@/hooks/use-services";
import type { TextForm } from "@/hooks/use-text-form";

/** `upload` sends the ride from memory to the server, for when storage is full. */
export type SaveMethod = "storage" | "upload";

interface DraftOptions {
  initialTitle: string;
  /** The celebration of a badge has its own haptic. */
  earnsBadge: boolean;
}

interface DraftActions {
  titleProps: Omit<TextForm["fieldProps"], "onSubmitEditing">;
  isSaving: boolean;
  failedMethod: SaveMethod | null;
  /** Does nothing while the title is invalid or an earlier call is running. */
  saveRide: (method: SaveMethod) => void;
  discardRide: () => void;
}

export function useDraftActions({
  initialTitle,
  earnsBadge,
}: DraftOptions): DraftActions {
  const router = useRouter();
  const { recorder } = useAppCore();
  const { haptics } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [failedMethod, setFailedMethod] = useState<SaveMethod | null>(null);
  const method = useRef<SaveMethod>("storage");
  // The second tap of a double tap can arrive before React renders `isSaving`.
  const isSubmitted = useRef(false);

  const { fieldProps, submitForm } = useRideTitleForm(
    initialTitle,
    async () => {
      if (isSubmitted.current) return;
      isSubmitted.current = true;
      setIsSaving(true);
      try {
        if (method.current === "storage") await recorder.saveRide();
        else await recorder.uploadRide();
      } catch {
        isSubmitted.current = false;
        setIsSaving(false);
        return setFailedMethod(method.current);
      }
      if (!earnsBadge) haptics.playFeedback("success");
      router.dismissTo("/history");
    },
  );

  return {
    titleProps: {
      value: fieldProps.value,
      errorMessage: fieldProps.errorMessage,
      onChangeText: (text) => {
        fieldProps.onChangeText(text);
        void recorder.setDraftTitle(text);
      },
    },
    isSaving,
    failedMethod,
    saveRide: (selectedMethod) => {
      method.current = selectedMethod;
      submitForm();
    },
    discardRide: () => {
      void recorder.discardRide();
      router.dismissTo("/record");
    },
  };
}
