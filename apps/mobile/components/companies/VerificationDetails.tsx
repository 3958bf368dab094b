import type { VerificationRequest } from "@crewgrid/api-client";
import Globe from "lucide-react-native/icons/globe";
import Hash from "lucide-react-native/icons/hash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { openWebPage } from "../../utils/openWebPage";
import { MemberRow } from "../members/MemberRow";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export function VerificationDetails({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation();
  const { registrationNumber, website, requester } = request;
  return (
    <Column style={styles.rows}>
      <ListRow icon={Hash} tone="neutral" title={t("companies.verification.registrationNumber")}>
        <Text selectable variant="caption" color="secondary">
          {registrationNumber}
        </Text>
      </ListRow>
      <ListRow
        icon={Globe}
        tone="neutral"
        title={t("companies.website")}
        subtitle={website}
        onPress={() => openWebPage(website)}
      />
      {requester && (
        <MemberRow
          member={requester}
          avatarSize={40}
          subtitle={t("companies.decisions.verification.requester")}
        />
      )}
    </Column>
  );
}

// The card and the rows both have vertical padding.
const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
