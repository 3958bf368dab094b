import type { LinkedProject } from "@crewgrid/api-client";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function ProjectLink({ project }: { project: LinkedProject }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("common.labelWithValue", { label: t("posts.project"), value: project.title })}
      onPress={() => router.push(`/projects/${project.id}`)}
      style={styles.link}
    >
      <Icon icon={FolderKanban} size={18} color="primary" />
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {project.title}
      </Text>
      <Icon icon={ChevronRight} size={16} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius, sizes }) => ({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  title: { flex: 1 },
}));
