import type { ReactElement } from "react";

import { CertificationsCard } from "./CertificationsCard";
import { EducationCard, ExperienceCard, TrainingCard } from "./HistoryCards";
import { CompetenciesCard, LanguagesCard } from "./LevelCards";
import { GoalsCard, HobbiesCard } from "./PersonalCards";
import type { SectionProps } from "./SectionCard";

export function ProfileSections(props: SectionProps): ReactElement {
  return (
    <>
      <CertificationsCard {...props} />
      <ExperienceCard {...props} />
      <EducationCard {...props} />
      <TrainingCard {...props} />
      <CompetenciesCard {...props} />
      <LanguagesCard {...props} />
      <HobbiesCard {...props} />
      <GoalsCard {...props} />
    </>
  );
}
