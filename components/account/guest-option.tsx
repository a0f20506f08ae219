import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { SIZE } from "@/constants/theme";
import { useIsSessionExpired } from "@/hooks/account/use-rider";

interface GuestOptionProps {
  onPress: () => void;
}

/** The way out of Sign-in. A rider whose session has expired does not become a guest. */
export function GuestOption({ onPress }: GuestOptionProps): ReactNode {
  const { t } = useTranslation();
  const isExpired = useIsSessionExpired();

  return (
    <View>
      <Button
        variant="text"
        label={t(
          isExpired
            ? "account.signIn.notNow"
            : "account.signIn.continueAsGuest",
        )}
        onPress={onPress}
        style={styles.button}
      />
      {!isExpired && (
        <AppText variant="secondary" color="muted" align="center">
          {t("account.signIn.guestHint")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.touchTarget },
});
