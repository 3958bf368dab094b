import type { Profile } from "@crewgrid/api-client";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { Children, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../../theme/tokens";
import { getEditorPath, type SectionName } from "../../../utils/profileSections";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { RowGroup } from "../../ui/RowGroup";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

const COLLAPSED_ROW_COUNT = 5;

export type SectionProps = { profile: Profile; isOwner: boolean };

export function openEditor(sectionName: SectionName, entryId?: string | number): void {
  router.push(getEditorPath(sectionName, entryId));
}

type SectionCardProps = {
  name: SectionName;
  isOwner: boolean;
  /** One child a row. */
  children: ReactNode;
  /** Replaces the owner's Add button. */
  action?: ReactElement;
  footer?: ReactNode;
};

/** An empty section invites its owner to fill it, and is hidden from everyone else. */
export function SectionCard({
  name,
  isOwner,
  children,
  action,
  footer,
}: SectionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  if (rows.length === 0 && !isOwner) return null;

  // The button takes a row itself, so it never hides only one.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  const addButton = (
    <IconButton
      icon={Plus}
      color="primary"
      label={t(`profiles.sections.${name}.add`)}
      onPress={() => openEditor(name)}
    />
  );
  return (
    <RowGroup
      title={t(`profiles.sections.${name}.title`)}
      action={isOwner && (action ?? addButton)}
    >
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {rows.length === 0 && (
        <Touchable onPress={() => openEditor(name)} style={styles.prompt}>
          <Text variant="label" weight="regular" color="secondary">
            {t(`profiles.sections.${name}.empty`)}
          </Text>
        </Touchable>
      )}
      {isCollapsed && (
        <Button
          variant="text"
          label={t("profiles.showAll", { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {footer}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: sizes.control, justifyContent: "center", paddingVertical: spacing.md },
});
