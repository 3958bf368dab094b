import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing, type Tone } from "../../theme/tokens";
import { Button, type ButtonProps } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { StateIllustration } from "./StateIllustration";

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** A smaller version for a card, a sheet, or a section under other content. */
  isCompact?: boolean;
  /** Further actions under `action`. */
  children?: ReactNode;
};

/** A centred icon, title, sentence and next action: the base of every message state. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? "md" : "lg"}
      style={isCompact ? styles.compact : styles.regular}
    >
      {isCompact ? (
        <IconTile icon={icon} tone={tone} size={48} />
      ) : (
        <StateIllustration icon={icon} tone={tone} />
      )}
      <Column gap={isCompact ? "xs" : "md"} style={styles.text}>
        <Text
          role="heading"
          aria-level={2}
          variant={isCompact ? "heading" : "title"}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Button
          variant={isCompact ? "outline" : "primary"}
          size={isCompact ? "small" : "regular"}
          style={!isCompact && styles.action}
          {...action}
        />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  compact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  text: { maxWidth: 320 },
  action: { minWidth: 140 },
});
