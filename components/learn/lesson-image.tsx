import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { ServerImage } from "@/components/ui/server-image";
import type { LessonCard, LessonQuestion } from "@/lib/api/types";

interface LessonImageProps {
  source: LessonCard | LessonQuestion;
}

/** Renders nothing if `source` has no picture. */
export function LessonImage({ source }: LessonImageProps): ReactNode {
  if (!source.image_url) return null;
  return (
    <Card style={styles.frame}>
      <ServerImage url={source.image_url} label={source.image_alt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0 },
});
