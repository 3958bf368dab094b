import type { CaseReport } from "@crewgrid/api-client";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useAge } from "../../hooks/useAge";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { PostImages } from "../posts/PostImages";
import { ExpandableText } from "../ui/ExpandableText";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import type { SnapshotGroup } from "./groupReportsBySnapshot";

function ReportReason({ report }: { report: CaseReport }): ReactElement {
  const styles = useStyles();
  const age = useAge(report.createdAt);
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.flag}>
        <Icon icon={Flag} size={14} color="error" />
      </View>
      <Text variant="caption" style={styles.reason}>
        {report.reason}
      </Text>
      <Text variant="caption" color="secondary">
        {age}
      </Text>
    </Row>
  );
}

type CaseSnapshotProps = { caption: string; reports: SnapshotGroup };

/** One version of reported content, above the reason of each of its reports. */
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
      {reports.map((report) => (
        <ReportReason key={report.id} report={report} />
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
