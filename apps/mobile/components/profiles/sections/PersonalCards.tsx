import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../theme/tokens";
import { joinDetails } from "../../../utils/text";
import { Chip } from "../../ui/Chip";
import { ExpandableText } from "../../ui/ExpandableText";
import { IconButton } from "../../ui/IconButton";
import { Row } from "../../ui/Stack";
import { openEditor, SectionCard, type SectionProps } from "./SectionCard";

function HobbyList({ profile, isOwner }: SectionProps): ReactElement {
  const { t } = useTranslation();
  if (!isOwner)
    return <ExpandableText text={joinDetails(...profile.hobbies)} style={styles.text} />;
  return (
    <Row wrap style={styles.chips}>
      {profile.hobbies.map((hobby, index) => (
        <Chip
          key={hobby}
          label={hobby}
          accessibilityLabel={t("profiles.editNamed", { name: hobby })}
          onPress={() => openEditor("hobbies", index)}
        />
      ))}
    </Row>
  );
}

export function HobbiesCard({ profile, isOwner }: SectionProps): ReactElement {
  return (
    <SectionCard name="hobbies" isOwner={isOwner}>
      {profile.hobbies.length > 0 && <HobbyList profile={profile} isOwner={isOwner} />}
    </SectionCard>
  );
}

export function GoalsCard({ profile, isOwner }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const hasGoals = profile.careerGoals !== "";
  const editButton = (
    <IconButton
      icon={Pencil}
      iconSize={18}
      color="primary"
      label={t("profiles.sections.goals.edit")}
      onPress={() => openEditor("goals", "edit")}
    />
  );
  return (
    <SectionCard name="goals" isOwner={isOwner} action={hasGoals ? editButton : undefined}>
      {hasGoals && (
        <ExpandableText text={profile.careerGoals} maxLength={300} style={styles.text} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  chips: { columnGap: spacing.sm, paddingVertical: spacing.sm },
});
