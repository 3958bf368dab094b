import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

import type { HtmlPreviewProps } from "../PlatformServices";

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      aria-label={accessibilityLabel}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      javaScriptEnabled={false}
      textZoom={100}
    />
  );
}
