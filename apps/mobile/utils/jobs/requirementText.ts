import type { CertificationMatch, RequirementMatch } from "@crewgrid/api-client";
import { format } from "date-fns/format";

import { t } from "../../i18n";
import { formatPartialDate, getPeriodStart } from "../partialDate";
import { joinDetails } from "../text";

/** Whose certificates a match describes: the reader's own, or an applicant's. */
export type MatchSubject = "self" | "applicant";

/** "BOSIET", or "BOSIET or Tropical BOSIET". */
export function formatRequirementName({ accepted }: RequirementMatch): string {
  return accepted.map(({ name }) => name).join(t("jobs.match.alternativeSeparator"));
}

/** "2 of 4 on the start date", or "2 of 4 today". */
export function formatMatchSummary(match: CertificationMatch, now = new Date()): string {
  // The server's days are in UTC, which is also how `Date` parses a date without a time.
  const key = new Date(match.evaluatedOn) > now ? "countOnStartDate" : "countToday";
  return t(`jobs.match.${key}`, { heldCount: match.heldCount, count: match.requirements.length });
}

/** The member's certificate, unless the requirement's own name already identifies it. */
function getCoveringName({ accepted, coveredBy }: RequirementMatch): string | undefined {
  if (coveredBy.length > 1) return t("jobs.match.oneModule");
  return accepted.length === 1 && accepted[0]?.name === coveredBy[0] ? undefined : coveredBy[0];
}

export function describeRequirement(requirement: RequirementMatch, subject: MatchSubject): string {
  const { status, expiresOn, coveredBy } = requirement;
  const month = expiresOn && format(getPeriodStart(expiresOn), "MMM\u00a0yyyy");
  switch (status) {
    case "missing":
      return t(`jobs.match.missing.${subject}`);
    case "equivalent": {
      const text = t(`jobs.match.coveredBy.${subject}`, { names: coveredBy.join(", ") });
      return month ? t("jobs.match.until", { text, date: month }) : text;
    }
    case "valid":
      return joinDetails(
        getCoveringName(requirement),
        month ? t("jobs.match.validUntil", { date: month }) : t("jobs.match.validWithoutExpiry"),
      );
    default:
      return joinDetails(
        getCoveringName(requirement),
        t(`jobs.match.${status}`, { date: expiresOn ? formatPartialDate(expiresOn) : "" }),
      );
  }
}
