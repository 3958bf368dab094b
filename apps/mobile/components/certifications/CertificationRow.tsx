import type { Certification } from "@crewgrid/api-client";
import Award from "lucide-react-native/icons/award";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";

import { useToday } from "../../hooks/certifications/useToday";
import { t } from "../../i18n";
import type { Tone } from "../../theme/tokens";
import { countDaysToExpiry, getCertificationStatus } from "../../utils/certificationStatus";
import { formatPartialDate } from "../../utils/partialDate";
import { DatedSubtitle } from "../profiles/DatedSubtitle";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type StatusDescription = { tone: Tone; issuer?: string; dates: string; badge?: string };

/** The day of a distant date is left out. */
function formatMonth(partialDate: string): string {
  return formatPartialDate(partialDate.slice(0, "YYYY-MM".length));
}

function describeValidPeriod({ issueDate, expiryDate }: Certification): string {
  if (expiryDate) return t("certifications.validUntil", { date: formatMonth(expiryDate) });
  return issueDate ? t("certifications.issued", { date: formatMonth(issueDate) }) : "";
}

function describeStatus(certification: Certification, today: Date): StatusDescription {
  const { issuer, expiryDate } = certification;
  const date = expiryDate ? formatPartialDate(expiryDate) : "";
  const count = countDaysToExpiry(certification, today);
  switch (getCertificationStatus(certification, today)) {
    case "valid":
      return {
        tone: "success",
        issuer,
        dates: describeValidPeriod(certification),
        badge: t("certifications.status.valid"),
      };
    case "expiring":
      return {
        tone: "warning",
        dates: t("certifications.expires", { date }),
        badge:
          count > 0 ? t("certifications.daysLeft", { count }) : t("certifications.status.today"),
      };
    case "expired":
      return {
        tone: "error",
        dates: t("certifications.expired", { date }),
        badge: t("certifications.status.expired"),
      };
    case "expiry_missing":
      return { tone: "neutral", issuer, dates: t("certifications.expiryMissing") };
  }
}

type CertificationRowProps = { certification: Certification; onPress?: () => void };

export function CertificationRow({ certification, onPress }: CertificationRowProps): ReactElement {
  const { tone, issuer = "", dates, badge } = describeStatus(certification, useToday());
  return (
    <ListRow
      icon={Award}
      tone={tone}
      title={certification.name}
      hasChevron={false}
      trailing={badge !== undefined && <Badge label={badge} tone={tone} />}
      onPress={onPress}
    >
      <DatedSubtitle text={issuer} dates={dates} />
      {certification.isPrivate && (
        <Row gap="xs">
          <Icon icon={Lock} size={12} color="secondary" />
          <Text variant="caption" color="secondary">
            {t("certifications.private")}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}
