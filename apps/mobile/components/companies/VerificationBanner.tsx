import type { CompanyConsole } from "@crewgrid/api-client";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTimeAgo } from "../../hooks/useAge";
import { Banner } from "../ui/Banner";

function PendingBanner({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t } = useTranslation();
  const age = useTimeAgo(requestedAt);
  return <Banner icon={Clock} message={t("companies.verification.pending", { age })} />;
}

/** The verification status of an unverified company, with a link to the request form. */
export function VerificationBanner({
  companyConsole,
}: {
  companyConsole: CompanyConsole;
}): ReactElement | null {
  const { t } = useTranslation();
  const { company, verificationRequest: request } = companyConsole;
  const openForm = (): void => router.push(`/companies/${company.id}/verify`);

  if (company.verified) return null;
  if (request?.status === "pending") return <PendingBanner requestedAt={request.createdAt} />;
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
