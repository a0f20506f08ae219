import { create } from "zustand";
import { persist } from "zustand/middleware";

export const PHONES = {
  standard: {
    width: 390,
    height: 844,
    cornerRadius: 36,
    topInset: 47,
    bottomInset: 34,
  },
  small: {
    width: 320,
    height: 568,
    cornerRadius: 4,
    topInset: 20,
    bottomInset: 0,
  },
};

interface PreviewDevice {
  phoneName: keyof typeof PHONES;
  textScale: number;
  network: "online" | "offline" | "server-error";
}

/** The state of the simulated phone. It survives a page reload. */
export const usePreviewDevice = create<PreviewDevice>()(
  persist(
    (): PreviewDevice => ({
      phoneName: "standard",
      textScale: 1,
      network: "online",
    }),
    { name: "preview/device" },
  ),
);
