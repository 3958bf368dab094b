import type { RequirementMatch } from "@crewgrid/api-client";
import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatRequirementName } from "../../utils/jobs/requirementText";
import { ActionSheet } from "../ui/ActionSheet";
import { Button } from "../ui/Button";

function openNewCertification(catalogueId: string): void {
  router.push({ pathname: "/profile/certifications/new", params: { catalogueId } });
}

type RequirementActionProps = { requirement: RequirementMatch; isLoading?: boolean };

/** Add for a missing certificate, and Update for one that has expired or has no expiry date. */
export function RequirementAction({
  requirement,
  isLoading,
}: RequirementActionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { accepted, status, certificationId } = requirement;
  const name = formatRequirementName(requirement);

  if (status === "expired" || status === "expiry_unknown") {
    return (
      <Button
        variant="text"
        size="small"
        label={t("jobs.match.update")}
        accessibilityLabel={t("jobs.match.updateNamed", { name })}
        isLoading={isLoading}
        onPress={() => router.push(`/profile/certifications/${certificationId}`)}
      />
    );
  }
  if (status !== "missing") return null;

  const onlyId = accepted.length === 1 ? accepted[0]?.id : undefined;
  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t("common.add")}
        accessibilityLabel={t("jobs.match.addNamed", { name })}
        isLoading={isLoading}
        onPress={() => (onlyId ? openNewCertification(onlyId) : setIsChoosing(true))}
      />
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("jobs.match.chooseHeld")}
        actions={accepted.map((entry) => ({
          label: entry.name,
          icon: Award,
          onPress: () => openNewCertification(entry.id),
        }))}
      />
    </>
  );
}
