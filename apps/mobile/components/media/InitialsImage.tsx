import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMediaSource } from "../../hooks/useMediaSource";
import { usePreferences } from "../../hooks/usePreferences";
import type { ToneColors } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { getInitials } from "../../utils/text";
import { Text } from "../ui/Text";

/** With the data saver on, images up to this size, which lists use, are not downloaded. */
const MAX_LIST_SIZE = 48;

type InitialsImageProps = {
  name: string;
  url?: string | null;
  size: number;
  borderRadius: number;
  colors: ToneColors;
};

/** Shows initials until its image has loaded. Decorative: the name is always rendered beside it. */
export function InitialsImage({
  name,
  url,
  size,
  borderRadius,
  colors,
}: InitialsImageProps): ReactElement {
  const theme = useTheme();
  const { isDataSaverEnabled } = usePreferences();
  const shownUrl = isDataSaverEnabled && size <= MAX_LIST_SIZE ? null : (url ?? null);
  const source = useMediaSource(shownUrl, "thumbnail");
  const [loadedUrl, setLoadedUrl] = useState<string | null>();
  const isLoaded = loadedUrl === shownUrl;
  const backgroundColor = isLoaded ? theme.colors.paper : colors.background;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {/* Inset behind the image, so that its antialiased edge shows no light fringe. */}
      <View style={[styles.layer, { inset: isLoaded ? 1 : 0, borderRadius, backgroundColor }]} />
      {!isLoaded && (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color: colors.foreground, fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={shownUrl}
          accessibilityLabel=""
          onLoad={() => setLoadedUrl(shownUrl)}
          style={[styles.layer, { width: size, height: size, borderRadius }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute" },
});
