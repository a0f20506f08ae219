import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { useAppCore } from "./use-app-core";

const FONTS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Returns true when fonts and local data have loaded. Throws to the error boundary if either fails. */
export function useIsAppReady(): boolean {
  const { ready } = useAppCore();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasLocalData, setHasLocalData] = useState(false);
  const [localDataError, setLocalDataError] = useState<unknown>(null);

  useEffect(() => {
    ready.then(() => setHasLocalData(true), setLocalDataError);
  }, [ready]);

  const error = fontError ?? localDataError;
  if (error) throw error;
  return hasFonts && hasLocalData;
}
