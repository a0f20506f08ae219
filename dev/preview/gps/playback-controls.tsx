import type { AppCore } from "@/lib/app-core";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { leaveRoute, rideDistance, rideSeconds, standStill } from "./playback";
import { previewLocation } from "./preview-location-service";
import { useSpokenText } from "./preview-speech";
import { STEP_METERS } from "./simulated-rider";
import { ChoiceControl } from "../choice-control";

interface PlaybackControlsProps {
  core: AppCore;
}

export function PlaybackControls({ core }: PlaybackControlsProps): ReactNode {
  const { route } = useStore(core.routeAttachment.store);
  const status = useStore(core.recorder.store, (state) => state.status);
  const spokenText = useSpokenText();
  const [rate, setRate] = useState(0);
  const [distanceText, setDistanceText] = useState("1000");

  // No fix may be back-dated to before a tap on Start, Pause or Resume.
  useEffect(() => previewLocation.resetBatchTime(), [status]);

  useEffect(() => {
    if (rate === 0) return;
    const batchesPerSecond = Math.min(rate, 5);
    const intervalId = setInterval(async () => {
      if (!(await rideSeconds(rate / batchesPerSecond, route))) setRate(0);
    }, 1000 / batchesPerSecond);
    return () => clearInterval(intervalId);
  }, [rate, route]);

  return (
    <>
      <ChoiceControl
        legend="Playback"
        valuesByLabel={{ Stopped: 0, "1×": 1, "10×": 10, "100×": 100 }}
        selectedValue={rate}
        onSelect={setRate}
      />
      <form
        onSubmit={(event) => {
          event.preventDefault();
          void rideDistance(Number(distanceText), route);
        }}
      >
        <fieldset>
          <legend>Skip ahead</legend>
          <input
            aria-label="Metres"
            type="number"
            required
            min={STEP_METERS}
            max={200_000}
            step={STEP_METERS}
            value={distanceText}
            onChange={(event) => setDistanceText(event.target.value)}
          />
          <button>Travel these metres</button>
          <button type="button" onClick={() => void standStill(30)}>
            Stand for 30 s
          </button>
          <button
            type="button"
            disabled={!route}
            onClick={() => void leaveRoute(100)}
          >
            Take a wrong turn
          </button>
          <button
            type="button"
            disabled={!route}
            onClick={() => void rideSeconds(Infinity, route)}
          >
            Travel to the end
          </button>
        </fieldset>
      </form>
      {spokenText !== null && (
        <fieldset>
          <legend>Last spoken</legend>
          <p data-spoken-text={spokenText} />
        </fieldset>
      )}
    </>
  );
}
