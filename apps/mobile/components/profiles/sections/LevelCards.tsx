import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { COMPETENCY_LEVEL_NAMES } from "../../../utils/profileSections";
import { ListRow } from "../../ui/ListRow";
import { SegmentedBar } from "../../ui/SegmentedBar";
import { Column } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { openEditor, SectionCard, type SectionProps } from "./SectionCard";

const LEVEL_BAR_WIDTH = 76;

function CompetencyLevel({ level }: { level: number }): ReactElement {
  const { t } = useTranslation();
  const segments = COMPETENCY_LEVEL_NAMES.map((_, index) => (index < level ? "primary" : "border"));
  return (
    <Column style={{ minWidth: LEVEL_BAR_WIDTH, gap: 2 }}>
      <Text variant="small" color="secondary" align="right">
        {COMPETENCY_LEVEL_NAMES[level - 1]}
      </Text>
      <SegmentedBar segments={segments} label={t("profiles.competency.levelLabel", { level })} />
    </Column>
  );
}

export function CompetenciesCard({ profile, isOwner }: SectionProps): ReactElement {
  return (
    <SectionCard name="competencies" isOwner={isOwner}>
      {profile.competencies.map(({ id, name, level }) => (
        <ListRow
          key={id}
          title={name}
          trailing={level !== null && <CompetencyLevel level={level} />}
          hasChevron={false}
          onPress={isOwner ? () => openEditor("competencies", id) : undefined}
        />
      ))}
    </SectionCard>
  );
}

export function LanguagesCard({ profile, isOwner }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard name="languages" isOwner={isOwner}>
      {profile.languages.map(({ name, level }, index) => (
        <ListRow
          key={name}
          title={name}
          trailing={
            level && (
              <Text variant="caption" color="secondary" align="right" style={{ maxWidth: "55%" }}>
                {t(`profiles.languageLevels.${level}`)}
              </Text>
            )
          }
          hasChevron={false}
          onPress={isOwner ? () => openEditor("languages", index) : undefined}
        />
      ))}
    </SectionCard>
  );
}
