import type { LucideIcon } from "lucide-react-native";
import Award from "lucide-react-native/icons/award";
import BookOpen from "lucide-react-native/icons/book-open";
import Briefcase from "lucide-react-native/icons/briefcase";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Languages from "lucide-react-native/icons/languages";
import Mountain from "lucide-react-native/icons/mountain";
import Target from "lucide-react-native/icons/target";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../theme/tokens";
import type { SectionName } from "../../../utils/profileSections";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

const SECTION_ICONS: Record<SectionName, LucideIcon> = {
  certifications: Award,
  experiences: Briefcase,
  educations: GraduationCap,
  trainings: BookOpen,
  competencies: Wrench,
  languages: Languages,
  hobbies: Mountain,
  goals: Target,
};

type EmptySectionRowProps = { name: SectionName; onPress: () => void };

export function EmptySectionRow({ name, onPress }: EmptySectionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={SECTION_ICONS[name]} tone="neutral" />
      <Text variant="label" weight="regular" color="secondary" style={styles.text}>
        {t(`profiles.sections.${name}.empty`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
