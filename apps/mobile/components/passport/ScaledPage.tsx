import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePlatform } from "../../hooks/usePlatform";
import { createThemedStyles } from "../../theme/createThemedStyles";

const PIXELS_PER_POINT = 96 / 72;

type ScaledPageProps = {
  html: string;
  /** The paper's width, in points. */
  pageWidth: number;
  /** The size on screen. */
  width: number;
  height: number;
};

/** Lays `html` out at the paper's real width and scales the result, so lines break as in the PDF. */
export function ScaledPage({ html, pageWidth, width, height }: ScaledPageProps): ReactElement {
  const { t } = useTranslation();
  const { HtmlPreview } = usePlatform();
  const styles = useStyles();
  const layoutWidth = pageWidth * PIXELS_PER_POINT;
  const scale = width / layoutWidth;
  return (
    <View style={[styles.paper, { width, height }]}>
      <View
        style={[
          styles.layout,
          { width: layoutWidth, height: height / scale, transform: [{ scale }] },
        ]}
      >
        <HtmlPreview html={html} accessibilityLabel={t("passport.preview.label")} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    overflow: "hidden",
    borderRadius: 4,
    backgroundColor: colors.paper,
    boxShadow: `0 3px 14px -2px ${colors.shadow}`,
  },
  layout: { position: "absolute", top: 0, left: 0, transformOrigin: "top left" },
}));
