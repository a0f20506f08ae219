import { decode } from "html-entities";
import { PureComponent, type ReactNode, useMemo } from "react";
import { type JsxAST, parse, SvgAst, type XmlAST } from "react-native-svg";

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

/** react-native-svg's parser does not decode character references, such as `&amp;`. */
function decodeTextNodes(element: XmlAST): XmlAST {
  const children = element.children.map((child) =>
    typeof child === "string" ? decode(child) : decodeTextNodes(child),
  );
  return { ...element, children };
}

/** Returns null if `xml` is malformed. */
function parseSvg(xml: string): JsxAST | null {
  try {
    return parse(xml, decodeTextNodes);
  } catch {
    return null;
  }
}

function ParsedSvg({
  xml,
  contentFit = "contain",
  fallback,
}: SvgDocumentProps): ReactNode {
  const ast = useMemo(() => parseSvg(xml), [xml]);
  if (!ast) return fallback;

  return (
    <SvgAst
      ast={ast}
      override={{
        width: "100%",
        height: "100%",
        preserveAspectRatio: PRESERVE_ASPECT_RATIOS[contentFit],
      }}
    />
  );
}

/** Fills its parent with SVG text. It is an error boundary, because an element with invalid attributes throws as it renders. */
export class SvgDocument extends PureComponent<
  SvgDocumentProps,
  SvgDocumentState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): SvgDocumentState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (this.state.hasFailed) return this.props.fallback;
    return <ParsedSvg {...this.props} />;
  }
}
