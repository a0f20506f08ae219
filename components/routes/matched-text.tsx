import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import type { TextSpan } from "@/lib/routes/text-spans";

interface MatchedTextProps {
  spans: readonly TextSpan[];
  variant: "row" | "body";
}

/** A row's title, with its matches in bold. */
export function MatchedText({ spans, variant }: MatchedTextProps): ReactNode {
  return (
    <AppText variant={variant} weight="medium">
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant={variant} weight="extrabold">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
