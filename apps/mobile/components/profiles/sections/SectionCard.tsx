import type { Profile } from "@crewgrid/api-client";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { Children, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getEditorPath, type SectionName } from "../../../utils/profileSections";
import { IconButton } from "../../ui/IconButton";
import { ExpandableRowGroup } from "../ExpandableRowGroup";
import { EmptySectionRow } from "./EmptySectionRow";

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
  const isEmpty = Children.toArray(children).length === 0;
  if (isEmpty && !isOwner) return null;

  const addButton = (
    <IconButton
      icon={Plus}
      color="primary"
      label={t(`profiles.sections.${name}.add`)}
      onPress={() => openEditor(name)}
    />
  );
  return (
    <ExpandableRowGroup
      title={t(`profiles.sections.${name}.title`)}
      action={isOwner && (action ?? addButton)}
      footer={footer}
    >
      {children}
      {isEmpty && <EmptySectionRow name={name} onPress={() => openEditor(name)} />}
    </ExpandableRowGroup>
  );
}
