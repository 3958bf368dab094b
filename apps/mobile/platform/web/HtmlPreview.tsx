import type { CSSProperties, ReactElement } from "react";

import type { HtmlPreviewProps } from "../PlatformServices";

const frameStyle: CSSProperties = { flex: 1, width: "100%", border: 0 };

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={frameStyle}
    />
  );
}
