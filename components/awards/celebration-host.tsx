import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  useCanCelebrate,
  useUncelebratedBadges,
} from "@/hooks/awards/use-celebration";
import { useAppCore } from "@/hooks/use-app-core";

import { CelebrationDialog } from "./celebration-dialog";

/** Wraps all screens, and celebrates new badges over them as soon as that interrupts nothing. */
export function CelebrationHost({ children }: PropsWithChildren): ReactNode {
  const { celebration } = useAppCore();
  const badges = useUncelebratedBadges();
  const isCelebrating = useCanCelebrate() && badges.length > 0;

  return (
    <>
      <View
        aria-hidden={isCelebrating}
        collapsable={false}
        style={styles.screens}
      >
        {children}
      </View>
      {isCelebrating && (
        <CelebrationDialog
          badges={badges}
          onClose={() => celebration.dismissBadges()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
