import type { Category, ProjectStatus } from "@crewgrid/api-client";
import { router } from "expo-router";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { PROJECT_STATUS_OPTIONS } from "../../utils/projects";
import { CategoryFilterChip } from "../categories/CategoryFilterChip";
import { Chip } from "../ui/Chip";
import { ChipBar } from "../ui/ChipBar";
import { FilterChip } from "../ui/FilterChip";
import { FloatingButton } from "../ui/FloatingButton";
import { ProjectList } from "./ProjectList";

/** Community's Projects tab. */
export function ProjectsSection({ q }: { q: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isOwnList, setIsOwnList] = useState(false);
  const [category, setCategory] = useState<Category>();
  const [status, setStatus] = useState<ProjectStatus>();

  const filterBar = (
    <ChipBar>
      <Chip
        role="checkbox"
        label={t("projects.mine")}
        isSelected={isOwnList}
        onPress={() => setIsOwnList(!isOwnList)}
      />
      <CategoryFilterChip value={category} onChange={setCategory} />
      <FilterChip
        label={t("projects.status")}
        options={PROJECT_STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
    </ChipBar>
  );
  return (
    <>
      <ProjectList
        q={q}
        category={category}
        status={status}
        memberId={isOwnList ? user.id : undefined}
        header={filterBar}
      />
      <FloatingButton
        icon={FolderPlus}
        label={t("projects.editor.newTitle")}
        isDisabled={!isOnline}
        onPress={() => router.push("/projects/new")}
      />
    </>
  );
}
