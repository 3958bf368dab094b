import type { Job } from "@crewgrid/api-client";
import { useLocalSearchParams } from "expo-router";
import Briefcase from "lucide-react-native/icons/briefcase";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApplyForm } from "../../../../../components/applications/ApplyForm";
import { DetailScreen } from "../../../../../components/layout/DetailScreen";
import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { ScrollContent } from "../../../../../components/layout/ScrollContent";
import { EmptyState } from "../../../../../components/states/EmptyState";
import { useJobQuery } from "../../../../../hooks/jobs/jobQueries";
import { useGoBack } from "../../../../../hooks/useGoBack";
import { useHaptics } from "../../../../../hooks/useHaptics";
import { showSuccessToast } from "../../../../../utils/toast";

function findRefusalReason(job: Job): "applied" | "own" | "closed" | undefined {
  if (job.application) return "applied";
  if (job.management) return "own";
  return job.status === "open" ? undefined : "closed";
}

export default function ApplyScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJobQuery(id);
  const goBack = useGoBack(`/jobs/${id}`);
  const { playSuccess } = useHaptics();
  // Keeps the form on screen while the modal closes over a job that now has an application.
  const [isSent, setIsSent] = useState(false);

  function closeForm({ company }: Job): void {
    setIsSent(true);
    playSuccess();
    showSuccessToast(t("applications.apply.sent", { name: company.name }));
    goBack();
  }

  return (
    <QueryScreen title={t("applications.apply.title")} query={query}>
      {(job) => {
        const reason = findRefusalReason(job);
        if (!reason || isSent) return <ApplyForm job={job} onSent={() => closeForm(job)} />;
        return (
          <DetailScreen title={t("applications.apply.title")} backButton="close">
            <ScrollContent>
              <EmptyState
                icon={Briefcase}
                title={t(`applications.apply.refusals.${reason}.title`)}
                message={t(`applications.apply.refusals.${reason}.message`)}
                action={{ label: t("states.notFound.action"), onPress: goBack }}
              />
            </ScrollContent>
          </DetailScreen>
        );
      }}
    </QueryScreen>
  );
}
