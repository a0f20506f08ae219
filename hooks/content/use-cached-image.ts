import { useEffect } from "react";
import { useStore } from "zustand";

import { useAppCore } from "@/hooks/use-app-core";
import { type CachedImage, MISSING_IMAGE } from "@/lib/images/image-file";

/** Returns the server's image at `url`, or undefined while it is being read or downloaded. */
export function useCachedImage(url: string | null): CachedImage | undefined {
  const { images } = useAppCore();

  useEffect(() => {
    if (url) void images.openImage(url);
  }, [images, url]);

  return useStore(images.store, (imagesByUrl) =>
    url ? imagesByUrl[url] : MISSING_IMAGE,
  );
}
