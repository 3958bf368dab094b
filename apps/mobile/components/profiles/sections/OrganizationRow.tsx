import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../ui/IconButton";
import { ListRow, type ListRowProps } from "../../ui/ListRow";

const PEOPLE_LABEL_KEYS = {
  employer: "profiles.peopleAtEmployer",
  school: "profiles.peopleAtSchool",
} as const;

type OrganizationRowProps = Pick<ListRowProps, "title" | "leading" | "children"> & {
  kind: keyof typeof PEOPLE_LABEL_KEYS;
  organizationName: string;
  /** Without it, a press on the row opens the list of people too. */
  onEdit?: () => void;
};

/** A job or a course of study, which leads to the people who were at the same organisation. */
export function OrganizationRow({
  kind,
  organizationName,
  onEdit,
  ...rowProps
}: OrganizationRowProps): ReactElement {
  const { t } = useTranslation();

  function openPeople(): void {
    router.push({ pathname: "/people", params: { [kind]: organizationName } });
  }

  return (
    <ListRow
      {...rowProps}
      onPress={onEdit ?? openPeople}
      action={
        <IconButton
          icon={Users}
          iconSize={18}
          color="secondary"
          label={t(PEOPLE_LABEL_KEYS[kind], { name: organizationName })}
          onPress={openPeople}
          style={{ marginLeft: -spacing.sm, marginRight: -spacing.md }}
        />
      }
    />
  );
}
