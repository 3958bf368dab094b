import { type ReactElement, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import type { PrintDocument } from "../../platform/PlatformServices";
import { ScaledPage } from "./ScaledPage";

/** The whole document at the width of its parent. It scrolls, and on a phone it zooms. */
export function FullPreview({ document }: { document: PrintDocument }): ReactElement {
  const [area, setArea] = useState<LayoutRectangle>();
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {area && area.width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <ScaledPage
            html={document.html}
            pageWidth={document.pageWidth}
            width={area.width}
            height={area.height}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
