import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import type { Tone } from "../../theme/tokens";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Stack";

function BlankCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={[styles.card, style]}>
      <View style={[styles.shape, { width: 40, height: 40 }]} />
      <Column gap="sm">
        <View style={[styles.shape, { width: 68, height: 12 }]} />
        <View style={[styles.shape, { width: 108, height: 10 }]} />
      </Column>
    </Row>
  );
}

/** An icon tile in front of two blank cards. */
export function StateIllustration({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.canvas}>
      <BlankCard style={styles.backCard} />
      <BlankCard style={styles.frontCard} />
      <View style={styles.tile}>
        <IconTile icon={icon} tone={tone} size={72} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  canvas: { width: 240, height: 148, alignItems: "center", justifyContent: "flex-end" },
  card: {
    position: "absolute",
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  backCard: { top: 0, left: 20, right: 20, opacity: 0.55 },
  frontCard: { top: 26, left: 0, right: 0 },
  shape: { borderRadius: radius.pill, backgroundColor: colors.field },
  tile: { padding: spacing.xs, borderRadius: 22, backgroundColor: colors.page },
}));
