import { zMessagePrivacy } from "@crewgrid/api-client";
import Globe from "lucide-react-native/icons/globe";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMessagePrivacy } from "../../hooks/network/useMessagePrivacy";
import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "../states/OfflineNotice";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";

const ICONS = { everyone: Globe, connections: Users };

/** The "Who can message me" card. A choice is saved at once. */
export function MessagePrivacyControl(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { messagePrivacy, saveMessagePrivacy } = useMessagePrivacy();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t("network.privacy.title")}>
      <RowGroup title={t("network.privacy.title")}>
        {zMessagePrivacy.options.map((option) => (
          <OptionRow
            key={option}
            icon={ICONS[option]}
            label={t(`network.privacy.${option}.label`)}
            description={t(`network.privacy.${option}.description`)}
            isSelected={option === messagePrivacy}
            isDisabled={!isOnline}
            onPress={() => saveMessagePrivacy(option)}
          />
        ))}
      </RowGroup>
      <OfflineNotice />
    </Column>
  );
}
