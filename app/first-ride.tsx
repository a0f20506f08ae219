import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FailureNotice } from "@/components/account/failure-notice";
import { AbilityPicker } from "@/components/profile/ability-picker";
import { WeightField } from "@/components/profile/weight-field";
import { ActionBar } from "@/components/ui/action-bar";
import { AppText } from "@/components/ui/app-text";
import { ButtonRow } from "@/components/ui/button-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollBody } from "@/components/ui/scroll-body";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useProfile } from "@/hooks/account/use-profile";
import { useProfileEditor } from "@/hooks/account/use-profile-editor";
import { useRider } from "@/hooks/account/use-rider";
import { useWeightForm } from "@/hooks/account/use-weight-form";
import { useOpenRecord } from "@/hooks/record/use-open-record";
import { useGoBack } from "@/hooks/use-go-back";
import { useKeyboardScroll } from "@/hooks/use-keyboard-scroll";

export default function FirstRideScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isGuest = useRider() === null;
  const { scrollProps } = useKeyboardScroll();
  const [ability, setAbility] = useState(useProfile().ability ?? "beginner");
  const { failure, saveFields } = useProfileEditor(useOpenRecord());
  const form = useWeightForm((weightKg) =>
    saveFields({ ability, weight_kg: weightKg }),
  );

  if (isGuest) return <Redirect href="/sign-in?next=record" />;

  return (
    <Screen>
      <ScreenHeader title={t("account.firstRide.title")} onBack={goBack} />
      <ScrollBody {...scrollProps}>
        <View style={styles.question}>
          <SectionHeader title={t("account.ability.question")} />
          <AppText color="muted">{t("account.firstRide.abilityHint")}</AppText>
          <AbilityPicker selectedAbility={ability} onSelect={setAbility} />
        </View>
        <View style={styles.question}>
          <SectionHeader
            title={t("account.weight.question")}
            detail={t("account.firstRide.optional")}
          />
          <WeightField form={form} />
        </View>
      </ScrollBody>
      <ActionBar>
        {failure && <FailureNotice failure={failure} />}
        <ButtonRow
          primary={{
            label: t("account.firstRide.submit"),
            onPress: form.submitForm,
          }}
          secondary={{ label: t("account.firstRide.skip"), onPress: goBack }}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, marginTop: SPACING.card },
});
