import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

const EFFECTS = [
  { name: "removed", icon: Trash, tone: "error" },
  { name: "kept", icon: MessageSquareText, tone: "neutral" },
  { name: "transferred", icon: Users, tone: "neutral" },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        title={t("settings.deletion.warningTitle")}
        message={t("settings.deletion.warning")}
      />
      <RowGroup>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`settings.deletion.${name}Title`)}
            subtitle={t(`settings.deletion.${name}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
