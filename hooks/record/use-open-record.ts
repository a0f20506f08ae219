import { useRouter } from "expo-router";

import { useAppCore } from "@/hooks/use-app-core";

/** Returns a function that opens the Record tab from any screen. A guest signs in on the way. */
export function useOpenRecord(): () => void {
  const router = useRouter();
  const { session } = useAppCore();

  return () => {
    if (!session.store.getState().rider) {
      router.navigate("/sign-in?next=record");
    } else if (router.canDismiss()) {
      router.dismissTo("/record");
    } else {
      router.navigate("/record");
    }
  };
}
