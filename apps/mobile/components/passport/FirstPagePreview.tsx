import { router } from "expo-router";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import { renderFirstPageHtml } from "../../passport/renderPassport";
import type { PrintDocument } from "../../platform/PlatformServices";
import { spacing } from "../../theme/tokens";
import { IconTile } from "../ui/IconTile";
import { Touchable } from "../ui/Touchable";
import { ScaledPage } from "./ScaledPage";

/** The first page, as large as the free space allows. A press opens the whole document. */
export function FirstPagePreview({ document }: { document: PrintDocument }): ReactElement {
  const { t } = useTranslation();
  const [area, setArea] = useState<LayoutRectangle>();
  const { pageWidth, pageHeight } = document;
  const scale = area ? Math.min(area.width / pageWidth, area.height / pageHeight) : 0;
  return (
    <View
      testID="passport-page-area"
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {scale > 0 && (
        <View style={styles.page}>
          <ScaledPage
            html={renderFirstPageHtml(document)}
            pageWidth={pageWidth}
            width={pageWidth * scale}
            height={pageHeight * scale}
          />
          <Touchable
            aria-label={t("passport.preview.open")}
            onPress={() => router.push("/passport/preview")}
            style={[StyleSheet.absoluteFill, styles.overlay]}
          >
            <IconTile icon={Maximize2} size={28} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 260, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that the page's size does not feed back into the measured area.
  page: { position: "absolute" },
  overlay: { alignItems: "flex-end", justifyContent: "flex-end", padding: spacing.sm },
});
