import type { JobStatus } from "@crewgrid/api-client";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type JobSource, useJobForm } from "../../../hooks/jobs/useJobForm";
import { useGoBack } from "../../../hooks/useGoBack";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { spacing } from "../../../theme/tokens";
import { DiscardDraftButton } from "../../forms/DiscardDraftButton";
import { FormScreen } from "../../layout/FormScreen";
import { Button } from "../../ui/Button";
import { Divider } from "../../ui/Divider";
import { SectionHeader } from "../../ui/SectionHeader";
import { LocationFields, RoleFields, ScheduleFields } from "./JobFields";
import { PayFields } from "./PayFields";
import { RequirementsField } from "./RequirementsField";

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <Divider />
      <SectionHeader title={title} />
      {children}
    </>
  );
}

export function JobEditor(source: JobSource): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const goBack = useGoBack(`/companies/${source.companyId}/console`);
  const { form, submit, isSubmitting, isPublished } = useJobForm(source, goBack);
  const { control } = form;
  const unpublishedTitle = t(source.job ? "jobs.editor.draftTitle" : "jobs.editor.newTitle");

  function submitWithStatus(status: JobStatus): void {
    form.setValue("status", status);
    submit();
  }

  return (
    <FormScreen
      title={isPublished ? t("jobs.editor.editTitle") : unpublishedTitle}
      submitLabel={t(isPublished ? "jobs.editor.saveChanges" : "jobs.manage.publish.confirm")}
      onSubmit={isPublished ? submit : () => submitWithStatus("open")}
      isSubmitting={isSubmitting}
      actions={
        <>
          <DiscardDraftButton
            form={form}
            isSubmitting={isSubmitting}
            isEdit={Boolean(source.job)}
          />
          {!isPublished && (
            <Button
              variant="text"
              size="small"
              label={t("jobs.editor.saveDraft")}
              isDisabled={isSubmitting || !isOnline}
              onPress={() => submitWithStatus("draft")}
              style={{ paddingRight: spacing.md }}
            />
          )}
        </>
      }
    >
      <RoleFields control={control} />
      <Section title={t("jobs.editor.sections.location")}>
        <LocationFields control={control} />
      </Section>
      <Section title={t("jobs.editor.sections.schedule")}>
        <ScheduleFields control={control} />
      </Section>
      <Section title={t("jobs.editor.sections.pay")}>
        <PayFields control={control} />
      </Section>
      <Section title={t("jobs.editor.sections.requirements")}>
        <RequirementsField control={control} />
      </Section>
    </FormScreen>
  );
}
