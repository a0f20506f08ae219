import type { LocationPermission } from "@/lib/location/location-service";
import { type ReactNode, useState } from "react";

import { POSITION_PRESETS, useGpsState } from "./gps-state";
import { jumpToPosition } from "./playback";
import { previewLocation } from "./preview-location-service";
import { ChoiceControl } from "../choice-control";
import { previewLifecycle } from "../preview-lifecycle";

/** Changes the permission as a visit to the system's settings would. */
function changePermission(permission: LocationPermission): void {
  previewLifecycle.setValue(false);
  previewLocation.setPermission(permission);
  previewLifecycle.setValue(true);
}

function setStartFailure(shouldFail: boolean): void {
  previewLocation.startError = shouldFail
    ? new Error("The preview refused to start location updates")
    : null;
}

function TrackingStartControl(): ReactNode {
  const [shouldFail, setShouldFail] = useState(false);
  return (
    <ChoiceControl
      legend="Location updates"
      valuesByLabel={{ Available: false, Refused: true }}
      selectedValue={shouldFail}
      onSelect={(value) => {
        setStartFailure(value);
        setShouldFail(value);
      }}
    />
  );
}

export function GpsControls(): ReactNode {
  const permission = useGpsState((state) => state.permission);
  const accuracyMeters = useGpsState((state) => state.accuracyMeters);
  return (
    <>
      <ChoiceControl
        legend="Location permission"
        valuesByLabel={{
          "Not asked": "not-asked",
          Always: "always",
          "While using": "while-using",
          Approximate: "approximate",
          Denied: "denied",
          "Switched off": "switched-off",
        }}
        selectedValue={permission}
        onSelect={changePermission}
      />
      <ChoiceControl
        legend="GPS signal"
        valuesByLabel={{ Good: 5, Weak: 80, None: null }}
        selectedValue={accuracyMeters}
        onSelect={(value) => useGpsState.setState({ accuracyMeters: value })}
      />
      <TrackingStartControl />
      <fieldset>
        <legend>Position</legend>
        {Object.entries(POSITION_PRESETS).map(([name, position]) => (
          <button key={name} onClick={() => void jumpToPosition(position)}>
            {name}
          </button>
        ))}
      </fieldset>
    </>
  );
}
