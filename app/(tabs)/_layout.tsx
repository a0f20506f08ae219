import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/shell/tab-bar";
import { useOpenRecord } from "@/hooks/use-open-record";

export default function TabsLayout(): ReactNode {
  const openRecord = useOpenRecord();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen
        name="record"
        listeners={{
          tabPress: (event) => {
            event.preventDefault();
            openRecord();
          },
        }}
      />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="awards" />
      <Tabs.Screen name="learn" />
    </Tabs>
  );
}
