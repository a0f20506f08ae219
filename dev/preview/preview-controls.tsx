import type { AppCore } from "@/lib/app-core";
import { createRoot } from "react-dom/client";

import { DeviceControls } from "./device-controls";
import { GpsControls } from "./gps/gps-controls";
import { PlaybackControls } from "./gps/playback-controls";
import { FRAMED_MIN_WINDOW_WIDTH } from "./preview-window-frame";
import { ServerControls } from "./server-controls";
import { TestLoginControls } from "./test-login-controls";

/** Renders the controls beside the phone, in a React root of their own. */
export function mountPreviewControls(core: AppCore): void {
  const container = document.getElementById("controls");
  if (!container) throw new Error("index.html has no element with id=controls");

  container.showPopover();
  createRoot(container).render(
    <details open={window.innerWidth >= FRAMED_MIN_WINDOW_WIDTH}>
      <summary>Preview controls</summary>
      <ServerControls />
      <TestLoginControls />
      <GpsControls />
      <PlaybackControls core={core} />
      <DeviceControls />
    </details>,
  );
}
