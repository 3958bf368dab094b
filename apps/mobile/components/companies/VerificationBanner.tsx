import type { CompanyConsole } from "@crewgrid/api-client";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTimeAgo } from "../../utils/time";
import { Banner } from "../ui/Banner";

/** Tells an admin what stands between the company and its verified mark. */
export function VerificationBanner({
  companyConsole,
}: {
  companyConsole: CompanyConsole;
}): ReactElement | null {
  const { t } = useTranslation();
  const { company, verificationRequest: request } = companyConsole;
  const openForm = (): void => router.push(`/companies/${company.id}/verify`);

  if (company.verified) return null;
  if (request?.status === "pending") {
    const age = formatTimeAgo(request.createdAt);
    return <Banner icon={Clock} message={t("companies.verification.pending", { age })} />;
  }
  if (request?.rejectionReason) {
    return (
      <Banner
        tone="error"
        title={t("companies.verification.rejected")}
        message={request.rejectionReason}
        action={{ label: t("companies.verification.retry"), onPress: openForm }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      message={t("companies.verification.prompt")}
      action={{ label: t("companies.verification.start"), onPress: openForm }}
    />
  );
}
