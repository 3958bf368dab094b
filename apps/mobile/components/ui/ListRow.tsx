import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { sizes, spacing, type Tone } from "../../theme/tokens";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  /** A small mark after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string | null;
  /** Truncates the title and the subtitle. */
  numberOfLines?: number;
  /** Shorthand for an `IconTile` as `leading`. */
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Read-only content at the end of the row, such as a badge. */
  trailing?: ReactNode;
  /** A control at the end of the row, rendered outside the pressable area. */
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `trailing` or `action`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

/** A row with no horizontal padding: `RowGroup`, `PagedList` and `Sheet` supply it. */
export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  numberOfLines,
  icon,
  tone,
  leading,
  trailing,
  action,
  children,
  onPress,
  hasChevron,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isChevronVisible = hasChevron ?? Boolean(onPress && !trailing && !action);
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill>
        <Row gap="xs">
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={numberOfLines}
            style={styles.title}
          >
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {isChevronVisible && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          isDimmed={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flexShrink: 1 },
});
