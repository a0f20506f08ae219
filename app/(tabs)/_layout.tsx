import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { RecoveryPrompt } from "@/components/record/recovery-prompt";
import { TabBarWithRide } from "@/components/record/tab-bar-with-ride";
import { useOpenRecord } from "@/hooks/record/use-open-record";
import { useSummaryRedirect } from "@/hooks/record/use-summary-redirect";

export default function TabsLayout(): ReactNode {
  const openRecord = useOpenRecord();
  useSummaryRedirect();

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBarWithRide {...props} />}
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
      <RecoveryPrompt />
    </>
  );
}
