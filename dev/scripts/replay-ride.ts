import { resolve } from "node:path";

import { isLongEnoughToSave } from "@/lib/rides/ride-metrics";

import { readRideFile } from "@/dev/replay/ride-file";
import { replayRide } from "@/dev/replay/ride-replay";

async function printReplay(path: string): Promise<void> {
  // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
  const ride = await replayRide(
    readRideFile(resolve(process.env.INIT_CWD ?? "", path)),
  );
  const result = {
    distance_m: ride.distance_m,
    moving_seconds: ride.moving_seconds,
    avg_speed_kmh: Number(ride.avg_speed_kmh.toFixed(2)),
    kcal: ride.kcal,
    co2_saved_g: ride.co2_saved_g,
    point_count: ride.track.coordinates.length,
    segment_count: ride.segment_start_indices?.length,
    is_long_enough_to_save: isLongEnoughToSave(ride),
  };
  console.log(JSON.stringify(result));
}

const [path, ...extraArguments] = process.argv.slice(2);
if (!path || path.startsWith("-") || extraArguments.length > 0) {
  console.error("Usage: npm run ride:replay -- FILE.csv");
  process.exit(2);
}

printReplay(path).catch((error: Error) => {
  console.error(`${path}: ${error.message}`);
  process.exitCode = 1;
});
