import { Image } from "expo-image";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import logo from "@/assets/illustrations/logo.svg";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { TextLink } from "@/components/ui/text-link";
import { type ColorName, RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useBackup } from "@/hooks/account/use-backup";
import { createStylesHook } from "@/hooks/use-theme";
import type { Rider } from "@/lib/auth/rider";
import type { BackupState } from "@/lib/profile/backup-state";

const BACKUP_ICONS: Record<BackupState, { name: IconName; color: ColorName }> =
  {
    refusedChanges: { name: "cloud-alert", color: "error" },
    unsentRides: { name: "cloud-upload", color: "warning" },
    expired: { name: "cloud-lock", color: "warning" },
    offline: { name: "wifi-off", color: "muted" },
    syncing: { name: "cloud-sync", color: "muted" },
    failed: { name: "cloud-alert", color: "warning" },
    synced: { name: "cloud-check", color: "accent" },
  };

interface AccountCardProps {
  rider: Rider;
}

export function AccountCard({ rider }: AccountCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, count, canSync, syncNow } = useBackup(rider);

  return (
    <Card style={styles.accountCard}>
      <View style={[styles.row, styles.identity]}>
        <View style={styles.avatar}>
          <Icon name="account" size={28} color="onFeature" />
        </View>
        <View style={styles.texts}>
          <AppText variant="overline" color="onFeatureMuted">
            {t("account.profile.account")}
          </AppText>
          <AppText
            variant="row"
            weight="bold"
            color="onFeature"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {rider.email ?? t("account.profile.signedIn")}
          </AppText>
        </View>
      </View>
      <View style={styles.backup}>
        <View aria-live="polite" style={styles.backupState}>
          <Icon size={20} {...BACKUP_ICONS[state]} />
          <AppText
            variant="secondary"
            weight="semibold"
            style={styles.backupText}
          >
            {t(`account.sync.${state}`, { count })}
          </AppText>
        </View>
        {canSync && (
          <TextLink
            icon="refresh"
            label={t("account.sync.syncNow")}
            onPress={syncNow}
          />
        )}
      </View>
    </Card>
  );
}

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();

  return (
    <Card style={styles.guestCard}>
      <View style={styles.row}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <View style={styles.texts}>
          <AppText variant="section">{t("account.profile.guestTitle")}</AppText>
          <AppText variant="secondary" color="muted">
            {t("account.profile.guestMessage")}
          </AppText>
        </View>
      </View>
      <Button
        label={t("common.signIn")}
        onPress={() => router.navigate("/sign-in")}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  accountCard: { padding: 0 },
  guestCard: { gap: SPACING.card },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  identity: { padding: SPACING.card, backgroundColor: colors.featureCard },
  avatar: {
    padding: SPACING.cardGap,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.featureTrack,
  },
  logo: { width: 56, height: 56 },
  backup: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.card,
  },
  backupState: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.sm,
  },
  backupText: { flexShrink: 1 },
}));
