import { useState } from "react";

import { useRider } from "@/hooks/account/use-rider";
import { useAppCore } from "@/hooks/use-app-core";
import { useServices } from "@/hooks/use-services";
import type { GpxFile } from "@/lib/gpx/gpx-file";
import { shareGpx } from "@/lib/gpx/share-gpx";

type ExportStatus = "idle" | "busy" | "failed";

interface GpxExport {
  status: ExportStatus;
  /** Never rejects. */
  exportFile: () => Promise<void>;
}

export function useGpxExport(createFile: () => GpxFile): GpxExport {
  const services = useServices();
  const { usage } = useAppCore();
  const rider = useRider();
  const [status, setStatus] = useState<ExportStatus>("idle");

  async function exportFile(): Promise<void> {
    setStatus("busy");
    // Lets the spinner appear before a long track blocks the JavaScript thread.
    await new Promise((resolve) => setTimeout(resolve));
    try {
      await shareGpx(services, createFile(), rider?.id);
      usage.countEvent("gpx_exported");
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  return { status, exportFile };
}
