import { Image } from "expo-image";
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
import { useIsCompact } from "@/hooks/use-is-compact";
import { createStylesHook } from "@/hooks/use-theme";

import { DisclosureButtons, DisclosureList } from "./location-disclosure";
import { StartButton } from "./start-button";

const BLOCKED_ILLUSTRATIONS = {
  denied: deniedIllustration,
  approximate: approximateIllustration,
  "switched-off": switchedOffIllustration,
};

interface PermissionViewProps {
  permission: "not-asked" | keyof typeof BLOCKED_ILLUSTRATIONS;
}

export function PermissionView({ permission }: PermissionViewProps): ReactNode {
  if (permission === "not-asked") return <PermissionRequestView />;
  return <PermissionBlockedView permission={permission} />;
}

function PermissionRequestView(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const isCompact = useIsCompact();
  const { location } = useAppCore();

  return (
    <>
      <ScrollBody contentContainerStyle={styles.requestBody}>
        {!isCompact && (
          <Image
            aria-hidden
            source={requestIllustration}
            contentFit="contain"
            style={styles.illustration}
          />
        )}
        <AppText role="heading" variant="sheetTitle" align="center">
          {t("record.disclosure.title")}
        </AppText>
        <Card>
          <DisclosureList />
        </Card>
        <AppText variant="secondary" color="muted" align="center">
          {t("record.disclosure.nextStep")}
        </AppText>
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

function PermissionBlockedView({
  permission,
}: PermissionBlockedViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location } = useAppCore();

  return (
    <>
      <ScrollBody contentContainerStyle={styles.blockedBody}>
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
  requestBody: { justifyContent: "center" },
  illustration: { flexGrow: 1, minHeight: 80, maxHeight: 170 },
  blockedBody: { paddingHorizontal: 0, paddingBottom: 0 },
  footer: {
    gap: SPACING.md,
    // The side borders lie outside the screen.
    marginHorizontal: -1,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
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
