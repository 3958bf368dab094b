import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { formatAge } from "../../utils/time";
import { PostImages } from "../posts/PostImages";
import { ExpandableText } from "../ui/ExpandableText";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import type { SnapshotGroup } from "./groupReportsBySnapshot";

type CaseSnapshotProps = { caption: string; reports: SnapshotGroup };

/** One version of reported content, over the reasons that were given against it. */
export function CaseSnapshot({ caption, reports }: CaseSnapshotProps): ReactElement {
  const styles = useStyles();
  const [{ snapshotTitle, snapshotText, snapshotImages }] = reports;
  return (
    <Column gap="sm">
      <Column gap="xs" style={styles.content}>
        <Text variant="small" color="secondary">
          {caption}
        </Text>
        {snapshotTitle ? <Text variant="bodyStrong">{snapshotTitle}</Text> : null}
        {snapshotText ? <ExpandableText text={snapshotText} /> : null}
        {snapshotImages.length > 0 && <PostImages images={snapshotImages} />}
      </Column>
      {reports.map(({ id, reason, createdAt }) => (
        <Row key={id} gap="sm" align="flex-start">
          <View style={styles.flag}>
            <Icon icon={Flag} size={14} color="error" />
          </View>
          <Text variant="caption" style={styles.reason}>
            {reason}
          </Text>
          <Text variant="caption" color="secondary">
            {formatAge(createdAt)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  content: {
    padding: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  flag: { paddingTop: 2 },
  reason: { flex: 1 },
}));
