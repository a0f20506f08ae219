import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import type { TextSpan } from "@/lib/routes/text-spans";

interface MatchedTextProps {
  spans: readonly TextSpan[];
}

/** A row's title, with its matches in bold. */
export function MatchedText({ spans }: MatchedTextProps): ReactNode {
  return (
    <AppText variant="row" weight="medium">
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant="row" weight="extrabold">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
