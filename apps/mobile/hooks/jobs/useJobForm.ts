import { createJob, type Job, updateJob } from "@crewgrid/api-client";
import { useState } from "react";

import { t } from "../../i18n";
import { showSuccessToast } from "../../utils/toast";
import { type ApiForm, useApiForm } from "../useApiForm";
import { getChangedValues } from "../useDraftForm";
import {
  type JobFormOutput,
  jobFormSchema,
  type JobFormValues,
  toJobFormValues,
} from "./jobFormSchema";
import { useCacheWrittenJob } from "./jobMutations";

type JobForm = ApiForm<JobFormValues, JobFormOutput> & { isPublished: boolean };

export type JobControl = JobForm["form"]["control"];

/** `job` is absent for a new job. */
export type JobSource = { companyId: string; job?: Job };

export function useJobForm({ companyId, job }: JobSource, onSaved: () => void): JobForm {
  const cacheWrittenJob = useCacheWrittenJob();
  const isPublished = Boolean(job?.publishedAt);
  const [defaultValues] = useState(() => toJobFormValues(job));

  const apiForm = useApiForm({
    schema: jobFormSchema,
    defaultValues,
    draftKey: `job:${companyId}:${job?.id ?? "new"}`,
    send: (body, { client, headers }) => {
      if (!job) return createJob({ client, headers, path: { id: companyId }, body });
      // Sending only the changes keeps what another admin changed after the editor opened.
      const changes = getChangedValues(body, jobFormSchema.parse(defaultValues));
      // A stored draft can still hold the status from before the job was published.
      if (isPublished) delete changes.status;
      return updateJob({ client, path: { id: job.id }, body: changes });
    },
    onSuccess: ({ data: savedJob }) => {
      if (isPublished) showSuccessToast(t("jobs.editor.changesSaved"));
      else if (savedJob.status === "draft") showSuccessToast(t("jobs.editor.draftSaved"));
      else showSuccessToast(t("jobs.manage.publish.done"));
      cacheWrittenJob(savedJob);
      onSaved();
    },
  });
  return { ...apiForm, isPublished };
}
