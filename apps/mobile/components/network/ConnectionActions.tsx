import type { NetworkMember } from "@crewgrid/api-client";
import Ban from "lucide-react-native/icons/ban";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { ActionMenu } from "../ui/ActionMenu";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { BlockMemberSheet } from "./BlockMemberSheet";
import { EndConnectionSheet } from "./EndConnectionSheet";
import { openChat } from "./openChat";

/** Message and the menu, at the end of a connection's row. */
export function ConnectionActions({ member }: { member: NetworkMember }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"remove" | "block" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { userId, name } = member;
  return (
    <Row style={styles.actions}>
      <IconButton
        icon={MessageCircle}
        color="primary"
        label={t("network.message.named", { name })}
        onPress={() => openChat(userId)}
      />
      <ActionMenu
        color="secondary"
        title={t("network.connections.optionsNamed", { name })}
        actions={[
          {
            icon: UserRoundMinus,
            label: t("network.connect.remove.confirm"),
            onPress: () => setOpenSheet("remove"),
          },
          {
            icon: Ban,
            label: t("network.block.label"),
            isDestructive: true,
            onPress: () => setOpenSheet("block"),
          },
        ]}
      />
      <EndConnectionSheet member={member} isOpen={openSheet === "remove"} onClose={closeSheet} />
      <BlockMemberSheet member={member} isOpen={openSheet === "block"} onClose={closeSheet} />
    </Row>
  );
}

// Aligns the last icon, which is narrower than its touch target, with the end of the row.
const styles = StyleSheet.create({ actions: { marginRight: -spacing.md } });
