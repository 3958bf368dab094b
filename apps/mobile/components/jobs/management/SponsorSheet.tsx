import { addDays } from "date-fns/addDays";
import { isAfter } from "date-fns/isAfter";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSponsorshipMutation } from "../../../hooks/jobs/jobMutations";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { formatDate } from "../../../utils/time";
import { OfflineNotice } from "../../states/OfflineNotice";
import { Banner } from "../../ui/Banner";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { OptionRow } from "../../ui/OptionRow";
import type { JobSheetProps } from "./JobConfirmSheet";

const DAY_COUNTS = [7, 14, 30];

function PremiumNotice({ job, onClose }: JobSheetProps): ReactElement {
  const { t } = useTranslation();

  function openPlan(): void {
    onClose();
    router.push(`/companies/${job.companyId}/plan`);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      isDestructive={false}
      title={t("jobs.sponsor.premiumTitle")}
      message={t("jobs.sponsor.premiumMessage")}
      confirmLabel={t("plans.seePremium")}
      onConfirm={openPlan}
    />
  );
}

type DurationSheetProps = JobSheetProps & { planExpiresAt: string };

function DurationSheet({ job, planExpiresAt, onClose }: DurationSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useSponsorshipMutation(job.id);
  const [options] = useState(() => [
    ...DAY_COUNTS.map((count) => ({
      label: t("jobs.sponsor.days", { count }),
      endsAt: addDays(Date.now(), count).toISOString(),
    })).filter(({ endsAt }) => isAfter(planExpiresAt, endsAt)),
    { label: t("jobs.sponsor.wholePlan"), endsAt: planExpiresAt },
  ]);
  // The preselected option never shortens a running sponsorship.
  const defaultOption = options.find(({ endsAt }) => isAfter(endsAt, job.sponsoredUntil ?? 0));
  const [selectedEnd, setSelectedEnd] = useState(defaultOption?.endsAt ?? planExpiresAt);
  const setSponsorship = (endsAt: string | null): void =>
    mutation.mutate(endsAt, { onSuccess: onClose });
  const stopAction = { label: t("jobs.sponsor.stop"), onPress: () => setSponsorship(null) };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      isDestructive={false}
      title={t("jobs.sponsor.title")}
      message={t("jobs.sponsor.message")}
      confirmLabel={t(job.sponsoredUntil ? "jobs.sponsor.change" : "jobs.sponsor.confirm")}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onConfirm={() => setSponsorship(selectedEnd)}
    >
      {job.sponsoredUntil && (
        <Banner
          message={t("jobs.manage.sponsoredUntil", { date: formatDate(job.sponsoredUntil) })}
          action={isOnline && !mutation.isPending ? stopAction : undefined}
        />
      )}
      <View role="radiogroup" aria-label={t("jobs.sponsor.title")}>
        {options.map(({ label, endsAt }) => (
          <OptionRow
            key={label}
            label={label}
            description={t("jobs.sponsor.ends", { date: formatDate(endsAt) })}
            isSelected={endsAt === selectedEnd}
            onPress={() => setSelectedEnd(endsAt)}
          />
        ))}
      </View>
      <OfflineNotice />
    </ConfirmSheet>
  );
}

/** The durations that fit within the plan, or on the free plan the notice that it needs Premium. */
export function SponsorSheet(props: JobSheetProps): ReactElement {
  const planExpiresAt = props.job.management?.planExpiresAt;
  return planExpiresAt ? (
    <DurationSheet {...props} planExpiresAt={planExpiresAt} />
  ) : (
    <PremiumNotice {...props} />
  );
}
