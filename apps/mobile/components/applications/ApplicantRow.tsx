import type { Applicant } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useIsNarrowWindow } from "../../theme/useIsNarrowWindow";
import { getCountryName } from "../../utils/countries";
import { MatchBadge } from "../jobs/MatchBadge";
import { MemberRow } from "../members/MemberRow";
import { Checkbox } from "../ui/Checkbox";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { STAGE_STYLES } from "./StageBadge";

type ApplicantRowProps = {
  applicant: Applicant;
  requirementCount: number;
  /** True in a list that mixes statuses. */
  showsStatus: boolean;
  /** True for the applicant who is shown beside the list. */
  isOpen: boolean;
  onOpen: () => void;
  isSelected: boolean;
  onSelectedChange: (isSelected: boolean) => void;
};

export function ApplicantRow({
  applicant,
  requirementCount,
  showsStatus,
  isOpen,
  onOpen,
  isSelected,
  onSelectedChange,
}: ApplicantRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const { applicant: member, status } = applicant;
  const matchBadge = applicant.shared && (
    <MatchBadge isCompact heldCount={applicant.heldCount} requiredCount={requirementCount} />
  );
  return (
    <Row style={isOpen && styles.open}>
      {applicant.withdrawnAt === null && (
        <View style={styles.checkbox}>
          <Checkbox
            label={t("applications.applicants.select", { name: member.name })}
            isChecked={isSelected}
            onChange={onSelectedChange}
          />
        </View>
      )}
      <Column fill>
        <MemberRow
          member={member}
          avatarSize={40}
          numberOfLines={1}
          hasChevron={false}
          trailing={!isNarrowWindow && matchBadge}
          onPress={onOpen}
        >
          <Row wrap style={styles.details}>
            <Text variant="small" color="secondary">
              {getCountryName(applicant.country)}
            </Text>
            {showsStatus && status !== "submitted" && (
              <Text variant="small" weight="medium" color={STAGE_STYLES[status].tone}>
                {t(`applications.stages.${status}`)}
              </Text>
            )}
            {isNarrowWindow && matchBadge}
          </Row>
        </MemberRow>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radius }) => ({
  open: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: tones.primary.background,
  },
  checkbox: { marginLeft: -spacing.md },
  details: { columnGap: spacing.sm, marginTop: 2 },
}));
