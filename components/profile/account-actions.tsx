import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { SPACING } from "@/constants/theme";
import { useRider } from "@/hooks/account/use-rider";
import { useHasUnsavedRide } from "@/hooks/record/use-has-unsaved-ride";
import { useOpenRecord } from "@/hooks/record/use-open-record";

import { DeleteAccountSheet } from "./delete-account-sheet";
import { SignOutSheet } from "./sign-out-sheet";

type SheetName = "signOut" | "deletion" | "rideInProgress";

/** Sign-out and account deletion. It stays mounted for a guest, because its sheets outlast the session. */
export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedIn = useRider() !== null;
  const hasUnsavedRide = useHasUnsavedRide();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function openSheet(name: SheetName): void {
    setSheetName(hasUnsavedRide ? "rideInProgress" : name);
  }

  // The tab below Profile may be Record, which would send a guest straight to Sign-in.
  function openRoutes(): void {
    closeSheet();
    router.dismissTo("/");
  }

  return (
    <>
      {isSignedIn && (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="logout"
            label={t("account.signOut.action")}
            onPress={() => openSheet("signOut")}
          />
          <Button
            variant="destructiveSecondary"
            icon="trash-can-outline"
            label={t("account.deletion.action")}
            onPress={() => openSheet("deletion")}
          />
        </View>
      )}
      {sheetName === "signOut" && (
        <SignOutSheet onCancel={closeSheet} onComplete={openRoutes} />
      )}
      {sheetName === "deletion" && (
        <DeleteAccountSheet onCancel={closeSheet} onComplete={openRoutes} />
      )}
      {sheetName === "rideInProgress" && (
        <RideInProgressSheet onClose={closeSheet} />
      )}
    </>
  );
}

function RideInProgressSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();

  function openRide(): void {
    onClose();
    openRecord();
  }

  return (
    <ConfirmSheet
      title={t("account.rideInProgress.title")}
      message={t("account.rideInProgress.message")}
      confirm={{ label: t("account.rideInProgress.action"), onPress: openRide }}
      cancelLabel={t("common.cancel")}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.cardGap },
});
