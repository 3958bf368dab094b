import FolderKanban from "lucide-react-native/icons/folder-kanban";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectQuery, useProjectsQuery } from "../../hooks/projects/projectQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { spacing } from "../../theme/tokens";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/Sheet";
import { Column } from "../ui/Stack";
import { ProjectRow } from "./ProjectRow";

function OwnProjectOptions({ onSelect }: { onSelect: (projectId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const memberId = useCurrentUser().id;
  const projectsQuery = useProjectsQuery({ memberId });
  return (
    // The sheet and the list both have the screen margin.
    <Column fill style={{ marginHorizontal: -spacing.lg }}>
      <PagedList
        hasCompactStates
        variant="rows"
        query={projectsQuery}
        getKey={(project) => project.id}
        renderItem={(project) => (
          <ProjectRow project={project} memberId={memberId} onPress={() => onSelect(project.id)} />
        )}
        skeleton={<RowsSkeleton count={3} leading="square" />}
        emptyState={
          <EmptyState
            isCompact
            icon={FolderKanban}
            title={t("projects.list.emptyTitle")}
            message={t("projects.picker.emptyMessage")}
          />
        }
      />
    </Column>
  );
}

type LinkedProjectChipProps = { projectId: string; onRemove: () => void };

function LinkedProjectChip({ projectId, onRemove }: LinkedProjectChipProps): ReactElement {
  const { t } = useTranslation();
  const title = useProjectQuery(projectId).data?.title ?? t("projects.picker.linked");
  return (
    <Chip
      isSelected
      label={title}
      accessibilityLabel={t("common.removeNamed", { name: title })}
      icon={FolderKanban}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

type ProjectPickerProps = {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
};

/** A chip that links one of the member's projects, or shows the linked one and removes it. */
export function ProjectPicker({ projectId, onChange }: ProjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectProject(selectedId: string): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  if (projectId) return <LinkedProjectChip projectId={projectId} onRemove={() => onChange(null)} />;
  return (
    <>
      <Chip
        label={t("projects.detail.title")}
        accessibilityLabel={t("projects.picker.title")}
        icon={FolderKanban}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isFullHeight
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("projects.picker.title")}
      >
        <OwnProjectOptions onSelect={selectProject} />
      </Sheet>
    </>
  );
}
