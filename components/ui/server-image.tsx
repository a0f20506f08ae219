import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useCachedImage } from "@/hooks/content/use-cached-image";
import { createStylesHook } from "@/hooks/use-theme";

import { Icon } from "./icon";
import { type ContentFit, SvgDocument } from "./svg-document";

/** The shape of a lesson picture, used until the image's own is known. */
const DEFAULT_ASPECT_RATIO = 360 / 220;

interface ServerImageProps {
  /** The `image_url` or `icon_url` of a record. */
  url: string | null;
  /** The alternative text. Without it, the image is decorative. */
  label?: string | null;
  /** How the image fits if `style` sets another `aspectRatio` than its own. */
  contentFit?: ContentFit;
  /** Fills the frame while the image loads, and if it is missing or malformed. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An image from the offline cache. By default it is as wide as its parent, at its own aspect ratio. */
export function ServerImage(props: ServerImageProps): ReactNode {
  // The key discards the size and the failure of the previous image.
  return <ImageFrame key={props.url} {...props} />;
}

function ImageFrame({
  url,
  label,
  contentFit = "contain",
  fallback,
  style,
}: ServerImageProps): ReactNode {
  const styles = useStyles();
  const image = useCachedImage(url);
  const [bitmapAspectRatio, setBitmapAspectRatio] =
    useState(DEFAULT_ASPECT_RATIO);
  const [hasBitmapFailed, setHasBitmapFailed] = useState(false);
  const aspectRatio =
    image?.kind === "svg" ? image.aspectRatio : bitmapAspectRatio;

  let content = fallback ?? <Placeholder isLoading={!image} />;
  if (image?.kind === "svg") {
    content = (
      <SvgDocument xml={image.xml} contentFit={contentFit} fallback={content} />
    );
  } else if (image?.kind === "bitmap" && !hasBitmapFailed) {
    content = (
      <Image
        source={image.uri}
        contentFit={contentFit}
        cachePolicy="memory"
        onLoad={({ source }) =>
          setBitmapAspectRatio(source.width / source.height)
        }
        onError={() => setHasBitmapFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label ?? undefined}
      aria-hidden={!label}
      style={[styles.frame, { aspectRatio }, style]}
    >
      <View aria-hidden style={styles.content}>
        {content}
      </View>
    </View>
  );
}

function Placeholder({ isLoading }: { isLoading: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      {!isLoading && <Icon name="image-off-outline" size={28} color="muted" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: "100%", overflow: "hidden" },
  content: { position: "absolute", inset: 0, pointerEvents: "none" },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inset,
  },
}));
