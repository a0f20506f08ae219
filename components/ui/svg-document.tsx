import { PureComponent, type ReactNode } from "react";
import { SvgXml } from "react-native-svg";

import { ignoreError } from "@/lib/ignore-error";

const PRESERVE_ASPECT_RATIOS = {
  contain: "xMidYMid meet",
  cover: "xMidYMid slice",
};

export type ContentFit = keyof typeof PRESERVE_ASPECT_RATIOS;

interface SvgDocumentProps {
  xml: string;
  contentFit?: ContentFit;
  /** Drawn if `xml` is malformed. */
  fallback?: ReactNode;
}

interface SvgDocumentState {
  hasFailed: boolean;
}

/** Fills its parent with SVG text. It is an error boundary, because SvgXml catches only parse errors. */
export class SvgDocument extends PureComponent<
  SvgDocumentProps,
  SvgDocumentState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): SvgDocumentState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { xml, contentFit = "contain", fallback } = this.props;
    if (this.state.hasFailed) return fallback;
    return (
      <SvgXml
        xml={xml}
        fallback={<>{fallback}</>}
        onError={ignoreError}
        override={{
          width: "100%",
          height: "100%",
          preserveAspectRatio: PRESERVE_ASPECT_RATIOS[contentFit],
        }}
      />
    );
  }
}
