import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { SPACING } from "@/constants/theme";
import { useAccountAction } from "@/hooks/use-account-action";
import { useAppCore } from "@/hooks/use-app-core";
import { useTheme } from "@/hooks/use-theme";
import { PlatformDialogError } from "@/lib/account/account-failure";
import type { PlatformSignInService } from "@/lib/account/platform-sign-in";

import { FailureNotice } from "./failure-notice";

interface PlatformSignInProps {
  service: PlatformSignInService;
}

/** The Apple or Google button, and the rule between it and the e-mail form. */
export function PlatformSignIn({ service }: PlatformSignInProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppCore();
  const { scheme } = useTheme();
  const { isBusy, failure, runOperation } = useAccountAction();

  function startSignIn(): void {
    void runOperation(async () => {
      const credential = await service.requestCredential().catch((cause) => {
        throw new PlatformDialogError(
          `provider=${service.provider} gave no credential`,
          { cause },
        );
      });
      if (credential) await session.signInWithPlatform(credential);
    });
  }

  return (
    <>
      {isBusy ? (
        <Button
          isBusy
          variant="tonal"
          label={t("account.signIn.signingIn")}
          onPress={startSignIn}
        />
      ) : (
        <service.ProviderButton scheme={scheme} onPress={startSignIn} />
      )}
      {failure && <FailureNotice failure={failure} />}
      <View style={styles.separator}>
        <View style={styles.rule}>
          <Divider />
        </View>
        <AppText variant="secondary" color="muted">
          {t("account.signIn.or")}
        </AppText>
        <View style={styles.rule}>
          <Divider />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  rule: { flex: 1 },
});
