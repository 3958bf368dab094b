import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../states/EmptyState";
import { Button } from "../ui/Button";

/** Replaces the applicant list on the free plan. */
export function PremiumRequiredState({ companyId }: { companyId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Crown}
      title={t("applications.applicants.premiumRequiredTitle")}
      message={t("applications.applicants.premiumRequiredMessage")}
      action={{
        label: t("plans.seePremium"),
        isDisabled: !companyId,
        onPress: () => router.push(`/companies/${companyId}/plan`),
      }}
    >
      <Button
        variant="text"
        label={t("applications.applicants.openNotifications")}
        onPress={() => router.push("/notifications")}
      />
    </EmptyState>
  );
}
