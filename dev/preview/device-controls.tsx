import type { ReactNode } from "react";

import { ChoiceControl } from "./choice-control";
import { usePreviewDevice } from "./preview-device";

export function DeviceControls(): ReactNode {
  const device = usePreviewDevice();
  return (
    <>
      <ChoiceControl
        legend="Network"
        valuesByLabel={{
          Online: "online",
          Offline: "offline",
          "Server error": "server-error",
        }}
        selectedValue={device.network}
        onSelect={(network) => usePreviewDevice.setState({ network })}
      />
      <ChoiceControl
        legend="Phone"
        valuesByLabel={{ "390 × 844": "standard", "320 × 568": "small" }}
        selectedValue={device.phoneName}
        onSelect={(phoneName) => usePreviewDevice.setState({ phoneName })}
      />
      <ChoiceControl
        legend="Text size"
        valuesByLabel={{ "100%": 1, "130%": 1.3, "200%": 2 }}
        selectedValue={device.textScale}
        onSelect={(textScale) => usePreviewDevice.setState({ textScale })}
      />
      <fieldset>
        <legend>Process</legend>
        <button onClick={() => window.location.assign("/")}>
          Kill and relaunch
        </button>
      </fieldset>
    </>
  );
}
