import { type Href, useRouter } from "expo-router";

/** Returns a function that closes the screen. A screen opened by a link has no previous screen, and opens `parentHref`. */
export function useGoBack(parentHref: Href = "/"): () => void {
  const router = useRouter();
  return () =>
    router.canGoBack() ? router.back() : router.replace(parentHref);
}
