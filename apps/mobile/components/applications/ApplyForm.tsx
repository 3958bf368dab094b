import type { Job } from "@crewgrid/api-client";
import Eye from "lucide-react-native/icons/eye";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_COVER_NOTE_LENGTH,
  useApplicationForm,
} from "../../hooks/applications/applicationQueries";
import { useIsCvUploading } from "../../hooks/cvs/useCvUpload";
import { CvField } from "../cvs/CvField";
import { TextField } from "../forms/TextField";
import { FormScreen } from "../layout/FormScreen";
import { Banner } from "../ui/Banner";
import { JobIdentity } from "./JobIdentity";

export function ApplyForm({ job, onSent }: { job: Job; onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCvUploading = useIsCvUploading();
  const { form, submit, isSubmitting } = useApplicationForm(job.id, onSent);
  const { name, verified } = job.company;
  return (
    <FormScreen
      title={t("applications.apply.title")}
      submitLabel={t("applications.apply.submit")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      isSubmitDisabled={isCvUploading}
    >
      <JobIdentity job={job} company={job.company} />
      {!verified && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t("applications.apply.unverifiedTitle", { name })}
          message={t("applications.apply.unverified")}
        />
      )}
      <CvField control={form.control} name="cvUrl" />
      <TextField
        isOptional
        multiline
        control={form.control}
        name="coverNote"
        label={t("applications.coverNote")}
        placeholder={t("applications.apply.coverNotePlaceholder")}
        maxLength={MAX_COVER_NOTE_LENGTH}
      />
      <Banner
        tone="neutral"
        icon={Eye}
        title={t("applications.apply.sharingTitle", { name })}
        message={t("applications.apply.sharing")}
      />
    </FormScreen>
  );
}
