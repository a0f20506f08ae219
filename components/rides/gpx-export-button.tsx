import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useGpxExport } from "@/hooks/history/use-gpx-export";
import type { GpxFile } from "@/lib/gpx/gpx-file";

interface GpxExportButtonProps {
  /** Called on each press, because a long track is costly to serialize. */
  createFile: () => GpxFile;
}

export function GpxExportButton({
  createFile,
}: GpxExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { status, exportFile } = useGpxExport(createFile);

  return (
    <>
      {status === "failed" && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t("history.gpx.failedTitle")}
          message={t("history.gpx.failedMessage")}
        />
      )}
      <Button
        variant="secondary"
        icon="export-variant"
        label={t("history.gpx.export")}
        isBusy={status === "busy"}
        onPress={exportFile}
      />
    </>
  );
}
