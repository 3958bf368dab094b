import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobControl } from "../../../hooks/jobs/useJobForm";
import {
  EXPERIENCE_LEVEL_OPTIONS,
  JOB_TYPE_OPTIONS,
  WORK_SITE_OPTIONS,
} from "../../../utils/jobs/options";
import { toPartialDate } from "../../../utils/partialDate";
import { MAX_DESCRIPTION_LENGTH } from "../../../utils/validation";
import { CategoryField } from "../../forms/CategoryField";
import { ChoiceField } from "../../forms/ChoiceField";
import { CountryField } from "../../forms/CountryField";
import { DateField } from "../../forms/DateField";
import { SwitchField } from "../../forms/SwitchField";
import { TextField } from "../../forms/TextField";
import { Column, Row } from "../../ui/Stack";

export type JobFieldsProps = { control: JobControl };

export function RoleFields({ control }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t("jobs.editor.title")}
        placeholder={t("jobs.editor.titlePlaceholder")}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <CategoryField control={control} name="category" />
      <ChoiceField
        control={control}
        name="type"
        label={t("jobs.terms.type")}
        options={JOB_TYPE_OPTIONS}
      />
      <ChoiceField
        isOptional
        control={control}
        name="experienceLevel"
        label={t("jobs.terms.experienceLevel")}
        options={EXPERIENCE_LEVEL_OPTIONS}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t("jobs.editor.description")}
        placeholder={t("jobs.editor.descriptionPlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}

export function LocationFields({ control }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CountryField control={control} name="country" />
      <TextField
        isOptional
        control={control}
        name="location"
        label={t("jobs.editor.location")}
        placeholder={t("jobs.editor.locationPlaceholder")}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ChoiceField
        isOptional
        control={control}
        name="workSite"
        label={t("jobs.terms.workSite")}
        options={WORK_SITE_OPTIONS}
      />
      <SwitchField
        control={control}
        name="remote"
        label={t("jobs.terms.remote")}
        hint={t("jobs.editor.remoteHint")}
      />
      <SwitchField
        control={control}
        name="visaSponsorship"
        label={t("jobs.terms.visaSponsorship")}
        hint={t("jobs.editor.visaHint")}
      />
    </>
  );
}

export function ScheduleFields({ control }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md" align="flex-start">
        {(["daysOn", "daysOff"] as const).map((name) => (
          <Column fill key={name}>
            <TextField
              isOptional
              control={control}
              name={`rotation.${name}`}
              label={t(`jobs.editor.${name}`)}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      <DateField
        isOptional
        control={control}
        name="startDate"
        label={t("jobs.editor.startDate")}
        hint={t("jobs.editor.startDateHint")}
      />
      <DateField
        isOptional
        control={control}
        name="closingDate"
        label={t("jobs.editor.closingDate")}
        hint={t("jobs.editor.closingDateHint")}
        minimumDate={toPartialDate(new Date(), "day")}
      />
    </>
  );
}
