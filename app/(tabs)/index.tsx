import type { ReactNode } from "react";

import { EndpointPlaces } from "@/components/routes/endpoint-places";
import { IdleHeader } from "@/components/routes/idle-header";
import { PlannerLayout } from "@/components/routes/planner-layout";
import {
  FitRoutesButton,
  LocateButton,
} from "@/components/routes/recenter-buttons";
import { ResultsSheet } from "@/components/routes/results-sheet";
import {
  ShortcutForm,
  ShortcutPlaces,
} from "@/components/routes/shortcut-editor";
import { TripBar } from "@/components/routes/trip-bar";
import { FindRoutesButton, TripForm } from "@/components/routes/trip-form";
import { usePlanner } from "@/hooks/routes/use-planner";
import { useAppCore } from "@/hooks/use-app-core";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { selectView } from "@/lib/routes/planner-state";

/** Every view returns a `PlannerLayout`, so its map stays mounted between them. */
export default function RoutesScreen(): ReactNode {
  const { planner } = useAppCore();
  const view = usePlanner(selectView);
  const editedShortcut = usePlanner((state) => state.editedShortcut);
  useHardwareBack(view !== "idle", () => planner.goBack());

  if (editedShortcut)
    return (
      <PlannerLayout
        top={<ShortcutForm name={editedShortcut} />}
        middle={<ShortcutPlaces name={editedShortcut} />}
      />
    );
  if (view === "form")
    return (
      <PlannerLayout
        top={<TripForm />}
        middle={<EndpointPlaces />}
        bottom={<FindRoutesButton />}
      />
    );
  if (view === "results")
    return (
      <PlannerLayout
        top={<TripBar />}
        middle={<FitRoutesButton />}
        bottom={<ResultsSheet />}
      />
    );
  return <PlannerLayout top={<IdleHeader />} middle={<LocateButton />} />;
}
