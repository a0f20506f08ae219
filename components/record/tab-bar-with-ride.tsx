import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Animated } from "react-native";

import { TabBar } from "@/components/shell/tab-bar";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useIsRiding } from "@/hooks/record/use-ride-status";

import { RideBar } from "./ride-bar";

/** The tab bar, below the bar of a ride in progress. The touch lock hides it through `tabBarStyle`. */
export function TabBarWithRide(props: BottomTabBarProps): ReactNode {
  const { state, descriptors } = props;
  const isRiding = useIsRiding();
  const focusedRoute = state.routes[state.index]!;

  return (
    <Animated.View style={descriptors[focusedRoute.key]?.options.tabBarStyle}>
      {isRiding && focusedRoute.name !== "record" && <RideBar />}
      <TabBar {...props} />
      <DoubleTapGuard />
    </Animated.View>
  );
}
