import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldHalf from "lucide-react-native/icons/shield-half";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../ui/Badge";

type MatchBadgeProps = {
  heldCount: number;
  requiredCount: number;
  /** Shows only "2 of 4". */
  isCompact?: boolean;
};

/** Renders nothing for a job that requires no certificate. */
export function MatchBadge({
  heldCount,
  requiredCount: count,
  isCompact,
}: MatchBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;

  const isComplete = heldCount === count;
  const tone = isComplete ? "success" : "neutral";
  if (isCompact) return <Badge tone={tone} label={t("jobs.match.count", { heldCount, count })} />;
  return (
    <Badge
      tone={tone}
      icon={isComplete ? ShieldCheck : ShieldHalf}
      label={t(isComplete ? "jobs.match.allHeld" : "jobs.match.someHeld", { heldCount, count })}
    />
  );
}
