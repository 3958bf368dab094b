import type { CertificationMatch, RequirementStatus } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import {
  describeRequirement,
  formatMatchSummary,
  formatRequirementName,
  type MatchSubject,
} from "../../utils/jobs/requirementText";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { type SegmentColor, SegmentedBar } from "../ui/SegmentedBar";
import { RowGroup } from "../ui/RowGroup";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { RequirementAction } from "./RequirementAction";

type StatusStyle = { icon: LucideIcon; color: ColorName; segment: SegmentColor };

const STATUS_STYLES: Record<RequirementStatus, StatusStyle> = {
  valid: { icon: CircleCheck, color: "success", segment: "matchHeld" },
  equivalent: { icon: CircleCheck, color: "success", segment: "matchHeld" },
  expires_before_start: { icon: ClockAlert, color: "warning", segment: "matchExpiring" },
  expiry_unknown: { icon: CircleAlert, color: "warning", segment: "matchExpiring" },
  expired: { icon: CircleX, color: "error", segment: "border" },
  missing: { icon: CircleDashed, color: "secondary", segment: "border" },
};

type MatchCardProps = {
  match: CertificationMatch;
  subject: MatchSubject;
  /** Blocks Add and Update, because `match` may predate a certificate that was just saved. */
  isRefreshing?: boolean;
};

/** Each required certificate with its status. Renders nothing for a job that requires none. */
export function MatchCard({ match, subject, isRefreshing }: MatchCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (match.requirements.length === 0) return null;

  const summary = formatMatchSummary(match);
  return (
    <RowGroup>
      <Column gap="md" style={{ paddingTop: spacing.lg, paddingBottom: spacing.md }}>
        <Row wrap justify="space-between" style={{ columnGap: spacing.sm }}>
          <Text role="heading" aria-level={2} variant="heading">
            {t(`jobs.match.title.${subject}`)}
          </Text>
          <Text variant="caption" color="secondary">
            {summary}
          </Text>
        </Row>
        <SegmentedBar
          label={summary}
          segments={match.requirements.map(({ status }) => STATUS_STYLES[status].segment)}
        />
      </Column>
      {match.requirements.map((requirement, index) => {
        const { icon, color } = STATUS_STYLES[requirement.status];
        return (
          <ListRow
            key={index}
            leading={<Icon icon={icon} color={color} size={24} />}
            title={formatRequirementName(requirement)}
            subtitle={describeRequirement(requirement, subject)}
            action={
              subject === "self" && (
                <RequirementAction requirement={requirement} isLoading={isRefreshing} />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
