import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { SPACING } from "@/constants/theme";

import { ROW_TEXT_INDENT } from "./settings-row";

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
}

/** A titled card with a divider between its rows. */
export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant="overline"
        color="muted"
        style={styles.title}
      >
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider indent={ROW_TEXT_INDENT} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.cardGap },
  title: { paddingHorizontal: SPACING.xs },
  card: { padding: 0 },
});
