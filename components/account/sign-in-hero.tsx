import { Image } from "expo-image";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import logo from "@/assets/illustrations/logo.svg";
import illustration from "@/assets/illustrations/sign-in.svg";
import { AppText } from "@/components/ui/app-text";
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button";
import { RADIUS, SIZE, SPACING, THEMES } from "@/constants/theme";
import { ThemeContext } from "@/hooks/use-theme";

const ILLUSTRATION_ASPECT_RATIO = 390 / 480;
// The bridge and the rider fill the bottom of the illustration. The rest is sky.
const SCENERY_ASPECT_RATIO = 390 / 258;
const MIN_SKY_HEIGHT_FOR_NAME = 72;
const MIN_SKY_HEIGHT_FOR_LOGO = 150;

interface SignInHeroProps {
  backButton: IconButtonProps;
}

/** The illustration above the form, with as much of the brand as fits in its sky. */
export function SignInHero({ backButton }: SignInHeroProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useSafeAreaFrame();
  const [height, setHeight] = useState(0);
  const skyHeight = height - width / SCENERY_ASPECT_RATIO;

  return (
    <ThemeContext value={THEMES.light}>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={styles.hero}
      >
        <Image
          aria-hidden
          source={illustration}
          style={[
            styles.illustration,
            { width, height: width / ILLUSTRATION_ASPECT_RATIO },
          ]}
        />
        {skyHeight >= MIN_SKY_HEIGHT_FOR_NAME && (
          <Brand skyHeight={skyHeight} />
        )}
        <View style={styles.controls}>
          <IconButton {...backButton} />
          <IconButton
            icon="shield-lock-outline"
            label={t("privacy.title")}
            onPress={() => router.navigate("/privacy")}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

function Brand({ skyHeight }: { skyHeight: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.brand, { height: skyHeight }]}>
      {skyHeight >= MIN_SKY_HEIGHT_FOR_LOGO && (
        <Image aria-hidden source={logo} style={styles.logo} />
      )}
      <AppText variant="pageTitle" weight="extrabold" allowFontScaling={false}>
        {t("common.appName")}
      </AppText>
      <AppText color="muted" allowFontScaling={false}>
        {t("account.signIn.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 190,
    // The form's rounded corners overlap the illustration.
    marginBottom: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: THEMES.light.colors.illustrationSky,
    overflow: "hidden",
  },
  illustration: { position: "absolute", bottom: 0 },
  brand: {
    position: "absolute",
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
  logo: { width: 72, height: 72, marginBottom: SPACING.sm },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
