import { zExperienceLevel, zJobType, zPayPeriod, zWorkSite } from "@crewgrid/api-client";

import { t } from "../../i18n";

export const JOB_TYPE_OPTIONS = zJobType.options.map((value) => ({
  value,
  label: t(`jobs.types.${value}`),
}));

export const WORK_SITE_OPTIONS = zWorkSite.options.map((value) => ({
  value,
  label: t(`jobs.workSites.${value}`),
}));

export const EXPERIENCE_LEVEL_OPTIONS = zExperienceLevel.options.map((value) => ({
  value,
  label: t(`jobs.experienceLevels.${value}`),
}));

export const PAY_PERIOD_OPTIONS = zPayPeriod.options.map((value) => ({
  value,
  label: t(`jobs.pay.periods.${value}`),
}));

export const CURRENCY_OPTIONS = Object.entries(t("jobs.currencies", { returnObjects: true })).map(
  ([value, name]) => ({ value, label: `${name} (${value})`, keywords: [value] }),
);
