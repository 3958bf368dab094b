import type { Profile } from "@crewgrid/api-client";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../hooks/certifications/useToday";
import { formatLocation } from "../../utils/countries";
import { formatPartialDate, getPeriodStart } from "../../utils/partialDate";
import { joinDetails } from "../../utils/text";
import { CategoryBadge } from "../categories/CategoryBadge";
import { HiddenBanner } from "../states/HiddenBanner";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { NetworkCounts } from "./NetworkCounts";
import { ProfileIdentity } from "./ProfileIdentity";

function Availability({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const isAvailable = getPeriodStart(date) <= useToday();
  return (
    <Row gap="sm">
      <Icon icon={CalendarCheck} size={16} color="success" />
      <Text variant="caption" weight="semibold" color="success" style={{ flex: 1 }}>
        {isAvailable
          ? t("profiles.availableNow")
          : t("profiles.availableFrom", { date: formatPartialDate(date) })}
      </Text>
    </Row>
  );
}

type ProfileHeaderProps = {
  profile: Profile;
  isOwner: boolean;
  cornerActions?: ReactNode;
  /** The main actions. */
  children: ReactNode;
};

export function ProfileHeader({
  profile,
  isOwner,
  cornerActions,
  children,
}: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { memberType, city, country } = profile;
  const location = joinDetails(
    memberType !== "professional" && t(`common.memberTypes.${memberType}`),
    formatLocation(city, country),
  );
  return (
    <>
      {profile.hidden && <HiddenBanner />}
      <Card>
        <ProfileIdentity member={profile} location={location} cornerActions={cornerActions} />
        <Row wrap style={{ gap: 6 }}>
          {profile.categories.map((category) => (
            <CategoryBadge key={category} category={category} />
          ))}
        </Row>
        {profile.availableFrom !== null && <Availability date={profile.availableFrom} />}
        <NetworkCounts profile={profile} isOwner={isOwner} />
        {children}
      </Card>
    </>
  );
}
