import type { MemberSummary, ReportCase } from "@crewgrid/api-client";
import { router } from "expo-router";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { spacing } from "../../theme/tokens";
import { ActionMenu } from "../ui/ActionMenu";
import type { MenuAction } from "../ui/ActionSheet";
import { Row } from "../ui/Stack";
import { RestoreMemberSheet, SuspendMemberSheet } from "./SuspensionSheets";

export function CaseMenu({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { t } = useTranslation();
  const moderatorId = useCurrentUser().id;
  const [memberToSuspend, setMemberToSuspend] = useState<MemberSummary>();
  const [memberToRestore, setMemberToRestore] = useState<MemberSummary>();
  const { link, targetType, authors, suspendedAuthorIds } = reportCase;

  function createOpenAction(path: string): MenuAction {
    return {
      label: t("moderation.reports.open", { noun: t(`moderation.targetNouns.${targetType}`) }),
      icon: ArrowUpRight,
      onPress: () => router.push(path),
    };
  }

  function createAuthorAction(author: MemberSummary): MenuAction {
    if (suspendedAuthorIds.includes(author.userId)) {
      return {
        label: t("moderation.suspensions.restoreNamed", { name: author.name }),
        icon: UserCheck,
        onPress: () => setMemberToRestore(author),
      };
    }
    return {
      label: t("moderation.suspensions.suspendNamed", { name: author.name }),
      icon: UserX,
      isDestructive: true,
      onPress: () => setMemberToSuspend(author),
    };
  }

  const authorActions = authors
    .filter(({ userId }) => userId !== moderatorId)
    .map(createAuthorAction);
  const actions = link ? [createOpenAction(link), ...authorActions] : authorActions;
  return (
    <Row style={styles.menu}>
      {actions.length > 0 && (
        <ActionMenu title={t("moderation.reports.menu")} color="secondary" actions={actions} />
      )}
      {memberToSuspend && (
        <SuspendMemberSheet
          member={memberToSuspend}
          onClose={() => setMemberToSuspend(undefined)}
        />
      )}
      {memberToRestore && (
        <RestoreMemberSheet
          member={memberToRestore}
          onClose={() => setMemberToRestore(undefined)}
        />
      )}
    </Row>
  );
}

// Aligns the icon, which is narrower than its touch target, with the end of the row.
const styles = StyleSheet.create({ menu: { marginRight: -spacing.md } });
