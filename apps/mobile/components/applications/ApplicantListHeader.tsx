import type { ApplicantPage } from "@crewgrid/api-client";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type ApplicantStage,
  countApplicantConditions,
} from "../../hooks/applications/applicantFilter";
import type { ApplicantSelection } from "../../hooks/applications/useApplicantSelection";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { ChoiceChips } from "../ui/ChoiceChips";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ApplicantFilterSheet } from "./ApplicantFilterSheet";

const STAGES: ApplicantStage[] = [
  "undecided",
  "submitted",
  "reviewed",
  "shortlisted",
  "hired",
  "rejected",
  "withdrawn",
];

type ApplicantListHeaderProps = {
  page: ApplicantPage;
  selection: ApplicantSelection;
  jobStartDate?: string | null;
};

export function ApplicantListHeader({
  page,
  selection,
  jobStartDate,
}: ApplicantListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isFiltering, setIsFiltering] = useState(false);
  const { filter, updateFilter, selectAll } = selection;
  const { counts, requirementNames, matchingCount, fullyCertifiedCount } = page;
  const conditionCount = countApplicantConditions(filter);
  // Without requirements every match is equal, which leaves the order by date.
  const order = requirementNames.length > 0 ? filter.order : "date";

  return (
    <>
      <ChoiceChips
        values={STAGES}
        value={filter.status}
        getLabel={(stage) =>
          t("applications.applicants.stageWithCount", {
            stage: t(`applications.stages.${stage}`),
            total: counts[stage],
          })
        }
        onChange={(status) => updateFilter({ status })}
      />
      {fullyCertifiedCount > 0 && fullyCertifiedCount < matchingCount && (
        <Banner
          tone="success"
          icon={ShieldCheck}
          message={t("applications.applicants.fullyCertified", { count: fullyCertifiedCount })}
          action={{
            label: t("applications.applicants.selectFullyCertified"),
            onPress: () => selectAll({ heldRequirements: [...requirementNames.keys()] }),
          }}
        />
      )}
      <Row gap="lg" style={{ marginVertical: -spacing.sm }}>
        <Text variant="caption" color="secondary" style={{ flex: 1 }}>
          {t(`applications.filter.orders.${order}`)}
        </Text>
        {matchingCount > 0 && filter.status !== "withdrawn" && (
          <Button
            variant="text"
            size="small"
            label={t("applications.applicants.selectAll")}
            isLoading={selection.isSelectingAll}
            onPress={selectAll}
          />
        )}
        <Button
          variant="text"
          size="small"
          icon={SlidersHorizontal}
          label={joinDetails(
            t("applications.filter.open"),
            conditionCount > 0 && String(conditionCount),
          )}
          onPress={() => setIsFiltering(true)}
        />
      </Row>
      {isFiltering && (
        <ApplicantFilterSheet
          filter={filter}
          updateFilter={updateFilter}
          page={page}
          jobStartDate={jobStartDate}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}
