import { isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "../../theme/tokens";
import { typography } from "../../theme/typography";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

/** How far an action's touch target extends beyond the title's line. */
const TOUCH_TARGET_OVERFLOW = (sizes.touchTarget - typography.heading.lineHeight) / 2;

type SectionHeaderProps = { title: string; action?: ReactNode };

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  const hasIconAction = isValidElement(action) && action.type === IconButton;
  return (
    <Row gap="sm" style={[styles.header, hasIconAction && styles.withIconAction]}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -TOUCH_TARGET_OVERFLOW },
  withIconAction: { marginRight: -TOUCH_TARGET_OVERFLOW },
  title: { flex: 1, paddingVertical: TOUCH_TARGET_OVERFLOW },
});
