import type { Job, WorkSite } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import Building from "lucide-react-native/icons/building";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Factory from "lucide-react-native/icons/factory";
import House from "lucide-react-native/icons/house";
import Plane from "lucide-react-native/icons/plane";
import Repeat from "lucide-react-native/icons/repeat";
import Ship from "lucide-react-native/icons/ship";
import TrendingUp from "lucide-react-native/icons/trending-up";

import { t } from "../../../i18n";
import { CATEGORY_STYLES, getCategoryName } from "../../../utils/categories";
import { formatPayRange } from "../../../utils/jobs/pay";
import { formatPartialDate } from "../../../utils/partialDate";

export type JobTerm = { icon: LucideIcon; label: string; value: string };

const WORK_SITE_ICONS: Record<WorkSite, LucideIcon> = {
  onshore: Factory,
  offshore: Ship,
  office: Building,
};

/** The terms that the job states, in display order. */
export function listJobTerms(job: Job): JobTerm[] {
  const { pay, rotation, startDate, workSite, experienceLevel: level, closingDate, category } = job;
  const terms: JobTerm[] = [];

  function addTerm(icon: LucideIcon, label: string, value: string): void {
    terms.push({ icon, label, value });
  }

  if (pay) addTerm(Banknote, t(`jobs.pay.labels.${pay.period}`), formatPayRange(pay));
  if (rotation) addTerm(Repeat, t("jobs.terms.rotation"), t("jobs.terms.rotationValue", rotation));
  if (startDate) addTerm(Calendar, t("jobs.terms.startDate"), formatPartialDate(startDate));
  if (workSite) {
    addTerm(WORK_SITE_ICONS[workSite], t("jobs.terms.workSite"), t(`jobs.workSites.${workSite}`));
  }
  addTerm(BriefcaseBusiness, t("jobs.terms.type"), t(`jobs.types.${job.type}`));
  if (level) {
    addTerm(TrendingUp, t("jobs.terms.experienceLevel"), t(`jobs.experienceLevels.${level}`));
  }
  if (job.remote) addTerm(House, t("jobs.terms.remote"), t("jobs.terms.offered"));
  if (job.visaSponsorship) addTerm(Plane, t("jobs.terms.visaSponsorship"), t("jobs.terms.offered"));
  if (closingDate) {
    addTerm(CalendarClock, t("jobs.terms.closingDate"), formatPartialDate(closingDate));
  }
  addTerm(CATEGORY_STYLES[category].icon, t("forms.category"), getCategoryName(category));
  return terms;
}
