import type { Experience } from "@crewgrid/api-client";
import BookOpen from "lucide-react-native/icons/book-open";
import Briefcase from "lucide-react-native/icons/briefcase";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";
import { formatDateRange, formatPartialDate } from "../../../utils/partialDate";
import { formatQualification } from "../../../utils/profileSections";
import { joinDetails } from "../../../utils/text";
import { CompanyLogo } from "../../media/CompanyLogo";
import { ExpandableText } from "../../ui/ExpandableText";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { DatedSubtitle } from "../DatedSubtitle";
import { OrganizationRow } from "./OrganizationRow";
import { openEditor, SectionCard, type SectionProps } from "./SectionCard";

const LOGO_SIZE = 40;

function EmployerLogo({ experience }: { experience: Experience }): ReactElement {
  const { companyId, employer, companyLogoUrl } = experience;
  if (!companyId) return <IconTile icon={Briefcase} tone="neutral" size={LOGO_SIZE} />;
  const company = { id: companyId, name: employer, logoUrl: companyLogoUrl };
  return <CompanyLogo company={company} size={LOGO_SIZE} />;
}

export function ExperienceCard({ profile, isOwner }: SectionProps): ReactElement {
  return (
    <SectionCard name="experiences" isOwner={isOwner}>
      {profile.experiences.map((experience) => {
        const { id, title, employer, startDate, endDate, description } = experience;
        return (
          <View key={id}>
            <OrganizationRow
              kind="employer"
              organizationName={employer}
              leading={<EmployerLogo experience={experience} />}
              title={title || employer}
              onEdit={isOwner ? () => openEditor("experiences", id) : undefined}
            >
              <DatedSubtitle text={title && employer} dates={formatDateRange(startDate, endDate)} />
            </OrganizationRow>
            {description !== "" && (
              <ExpandableText
                text={description}
                maxLength={160}
                variant="label"
                weight="regular"
                style={styles.description}
              />
            )}
          </View>
        );
      })}
    </SectionCard>
  );
}

export function EducationCard({ profile, isOwner }: SectionProps): ReactElement {
  return (
    <SectionCard name="educations" isOwner={isOwner}>
      {profile.educations.map(({ id, school, degree, field, startDate, endDate }) => {
        const qualification = formatQualification({ degree, field });
        return (
          <OrganizationRow
            key={id}
            kind="school"
            organizationName={school}
            leading={<IconTile icon={GraduationCap} tone="info" />}
            title={qualification || school}
            onEdit={isOwner ? () => openEditor("educations", id) : undefined}
          >
            <DatedSubtitle
              text={qualification && school}
              dates={formatDateRange(startDate, endDate)}
            />
          </OrganizationRow>
        );
      })}
    </SectionCard>
  );
}

export function TrainingCard({ profile, isOwner }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard name="trainings" isOwner={isOwner}>
      {profile.trainings.map(({ id, name, provider, date, hours }) => (
        <ListRow
          key={id}
          icon={BookOpen}
          tone="cyan"
          title={name}
          subtitle={joinDetails(
            provider,
            date && formatPartialDate(date),
            hours !== null && t("profiles.hours", { count: hours }),
          )}
          hasChevron={false}
          onPress={isOwner ? () => openEditor("trainings", id) : undefined}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  description: {
    marginTop: -spacing.xs,
    marginBottom: spacing.md,
    marginLeft: LOGO_SIZE + spacing.md,
  },
});
