import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import approximateIllustration from "@/assets/illustrations/location-approximate.svg";
import deniedIllustration from "@/assets/illustrations/location-denied.svg";
import requestIllustration from "@/assets/illustrations/location-request.svg";
import switchedOffIllustration from "@/assets/illustrations/location-switched-off.svg";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StateMessage } from "@/components/ui/state-message";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAppCore } from "@/hooks/use-app-core";
import { createStylesHook } from "@/hooks/use-theme";

import { DisclosureButtons, DisclosureList } from "./location-disclosure";
import { StartButton } from "./start-button";

const BLOCKED_ILLUSTRATIONS = {
  denied: deniedIllustration,
  approximate: approximateIllustration,
  "switched-off": switchedOffIllustration,
};

export function PermissionRequestView(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const { location } = useAppCore();

  return (
    <>
      <ScrollBody contentContainerStyle={styles.requestBody}>
        <StateMessage
          graphic={{ illustration: requestIllustration }}
          title={t("record.disclosure.title")}
          message={t("record.disclosure.nextStep")}
        >
          <Card style={styles.disclosure}>
            <DisclosureList />
          </Card>
        </StateMessage>
      </ScrollBody>
      <View style={styles.footer}>
        <DisclosureButtons
          onAccept={() => void location.requestPermission()}
          onDecline={() => router.navigate("/")}
        />
      </View>
    </>
  );
}

interface PermissionBlockedViewProps {
  permission: keyof typeof BLOCKED_ILLUSTRATIONS;
}

export function PermissionBlockedView({
  permission,
}: PermissionBlockedViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location } = useAppCore();

  return (
    <>
      <ScrollBody>
        <StateMessage
          graphic={{ illustration: BLOCKED_ILLUSTRATIONS[permission] }}
          title={t(`record.permission.${permission}.title`)}
          message={t(`record.permission.${permission}.message`)}
          action={{
            label: t("common.openSettings"),
            icon: "cog",
            onPress: () => void location.openSettings(),
          }}
        />
      </ScrollBody>
      <View style={styles.footer}>
        <View style={styles.status}>
          <Icon name="crosshairs-off" size={18} color="error" />
          <AppText
            variant="secondary"
            weight="bold"
            color="error"
            style={styles.statusText}
          >
            {t(`record.warning.${permission}.title`)}
          </AppText>
        </View>
        <StartButton isDisabled />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  requestBody: { paddingHorizontal: 0, paddingBottom: 0 },
  disclosure: { alignSelf: "stretch", marginTop: SPACING.xs },
  footer: {
    gap: SPACING.card,
    // The side borders lie outside the screen.
    marginHorizontal: -1,
    padding: SPACING.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.dashboard,
    borderTopRightRadius: RADIUS.dashboard,
    backgroundColor: colors.card,
  },
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  statusText: { flexShrink: 1 },
}));
