import type { ReactElement } from "react";

import { isEarlyCareer } from "../../../utils/memberTypes";
import { CertificationsCard } from "./CertificationsCard";
import { EducationCard, ExperienceCard, TrainingCard } from "./HistoryCards";
import { CompetenciesCard, LanguagesCard } from "./LevelCards";
import { GoalsCard, HobbiesCard } from "./PersonalCards";
import type { SectionProps } from "./SectionCard";

export function ProfileSections(props: SectionProps): ReactElement {
  const isEducationFirst = isEarlyCareer(props.profile.memberType);
  return (
    <>
      {isEducationFirst && <EducationCard {...props} />}
      <CertificationsCard {...props} />
      <ExperienceCard {...props} />
      {!isEducationFirst && <EducationCard {...props} />}
      <TrainingCard {...props} />
      <CompetenciesCard {...props} />
      <LanguagesCard {...props} />
      <HobbiesCard {...props} />
      <GoalsCard {...props} />
    </>
  );
}
