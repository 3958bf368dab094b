import type { ApplicantPage } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  listAvailabilityOptions,
  NO_APPLICANT_CONDITIONS,
} from "../../hooks/applications/applicantFilter";
import type { ApplicantSelection } from "../../hooks/applications/useApplicantSelection";
import { useToday } from "../../hooks/certifications/useToday";
import { spacing } from "../../theme/tokens";
import { COUNTRY_OPTIONS } from "../../utils/countries";
import { Field } from "../forms/Field";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { FilterChip } from "../ui/FilterChip";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";

const ORDERS = ["match", "date"] as const;

type ApplicantFilterSheetProps = Pick<ApplicantSelection, "filter" | "updateFilter"> & {
  page: ApplicantPage;
  jobStartDate?: string | null;
  onClose: () => void;
};

/** Each change applies at once, so that the button can say how many applicants remain. */
export function ApplicantFilterSheet({
  filter,
  updateFilter,
  page,
  jobStartDate,
  onClose,
}: ApplicantFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const availabilities = listAvailabilityOptions(useToday(), jobStartDate);
  const { heldRequirements } = filter;
  const allRequirements = [...page.requirementNames.keys()];
  const requiresAll = heldRequirements.length === allRequirements.length;

  function toggleRequirement(index: number): void {
    updateFilter({
      heldRequirements: heldRequirements.includes(index)
        ? heldRequirements.filter((heldIndex) => heldIndex !== index)
        : [...heldRequirements, index],
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("applications.filter.title")}
      footer={
        <Row gap="sm">
          <Button
            variant="neutral"
            label={t("common.clear")}
            onPress={() => updateFilter(NO_APPLICANT_CONDITIONS)}
          />
          <Button
            fill
            label={t("applications.filter.show", { count: page.matchingCount })}
            onPress={onClose}
          />
        </Row>
      }
    >
      {allRequirements.length > 0 && (
        <>
          <Field label={t("applications.filter.order")}>
            <Row wrap role="radiogroup" style={styles.chips}>
              {ORDERS.map((order) => (
                <Chip
                  key={order}
                  role="radio"
                  label={t(`applications.filter.orders.${order}`)}
                  isSelected={order === filter.order}
                  onPress={() => updateFilter({ order })}
                />
              ))}
            </Row>
          </Field>
          <Field label={t("applications.filter.certificates")}>
            <Row wrap style={styles.chips}>
              <Chip
                role="checkbox"
                label={t("applications.filter.allCertificates")}
                isSelected={requiresAll}
                onPress={() =>
                  updateFilter({ heldRequirements: requiresAll ? [] : allRequirements })
                }
              />
              {page.requirementNames.map((name, index) => (
                <Chip
                  key={name}
                  role="checkbox"
                  label={name}
                  isSelected={heldRequirements.includes(index)}
                  onPress={() => toggleRequirement(index)}
                />
              ))}
            </Row>
          </Field>
        </>
      )}
      <Field label={t("applications.filter.availability")}>
        <Row wrap style={styles.chips}>
          {availabilities.map(({ name, date }) => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`applications.filter.availabilities.${name}`)}
              isSelected={date === filter.availableBy}
              onPress={() =>
                updateFilter({ availableBy: date === filter.availableBy ? undefined : date })
              }
            />
          ))}
        </Row>
      </Field>
      <Field label={t("applications.filter.location")}>
        <Row>
          <FilterChip
            label={t("forms.country")}
            options={COUNTRY_OPTIONS}
            value={filter.country}
            onChange={(country) => updateFilter({ country })}
          />
        </Row>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
