import type { PlanOrder, VerificationRequest } from "@crewgrid/api-client";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  type DecisionTarget,
  MAX_REJECTION_REASON_LENGTH,
  useApprovalMutation,
  useRejectionForm,
} from "../../hooks/companies/decisionQueries";
import { useTimeAgo } from "../../hooks/useAge";
import { spacing } from "../../theme/tokens";
import { showSuccessToast } from "../../utils/toast";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { EditTextSheet } from "../forms/EditTextSheet";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/RowGroup";
import { Column, Row } from "../ui/Stack";
import { CompanyRow } from "./CompanyRow";

type RejectionSheetProps = { target: DecisionTarget; companyName: string; onClose: () => void };

function RejectionSheet({ target, companyName, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiForm = useRejectionForm(target, () =>
    showSuccessToast(t("companies.decisions.declined", { name: companyName })),
  );
  return (
    <EditTextSheet
      isDestructive
      apiForm={apiForm}
      name="reason"
      title={t("companies.decisions.declineNamed", { name: companyName })}
      label={t("companies.decisions.reason")}
      hint={t("companies.decisions.reasonHint")}
      submitLabel={t("companies.decisions.declineConfirm")}
      maxLength={MAX_REJECTION_REASON_LENGTH}
      onClose={onClose}
    />
  );
}

type DecisionCardProps = {
  kind: DecisionTarget["kind"];
  request: PlanOrder | VerificationRequest;
  children: ReactNode;
};

/** A request in a moderator's queue. A decision unmounts it, so key it by the request's id. */
export function DecisionCard({ kind, request, children }: DecisionCardProps): ReactElement {
  const { t } = useTranslation();
  const { name } = request.company;
  const age = useTimeAgo(request.createdAt);
  const target = { kind, id: request.id };
  const approval = useApprovalMutation(target, () =>
    showSuccessToast(t(`companies.decisions.${kind}.approved`, { name })),
  );
  const [openSheet, setOpenSheet] = useState<"approval" | "rejection">();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <RowGroup>
      <CompanyRow
        company={request.company}
        subtitle={t(`companies.decisions.${kind}.age`, { age })}
      />
      <Column gap="sm" style={styles.details}>
        {children}
        <Row wrap style={styles.actions}>
          <Button
            variant="neutral"
            size="small"
            label={t("companies.decisions.decline")}
            accessibilityLabel={t("companies.decisions.declineNamed", { name })}
            onPress={() => setOpenSheet("rejection")}
            style={styles.action}
          />
          <Button
            variant="outline"
            size="small"
            label={t(`companies.decisions.${kind}.approve`)}
            accessibilityLabel={t(`companies.decisions.${kind}.approveNamed`, { name })}
            onPress={() => setOpenSheet("approval")}
            style={styles.action}
          />
        </Row>
        <ConfirmWriteSheet
          isOpen={openSheet === "approval"}
          onClose={closeSheet}
          isDestructive={false}
          title={t(`companies.decisions.${kind}.approveTitle`, { name })}
          message={t(`companies.decisions.${kind}.approveMessage`)}
          confirmLabel={t(`companies.decisions.${kind}.approveConfirm`)}
          mutation={approval}
        />
        {openSheet === "rejection" && (
          <RejectionSheet target={target} companyName={name} onClose={closeSheet} />
        )}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { paddingVertical: spacing.md },
  actions: { columnGap: spacing.sm },
  action: { flexGrow: 1 },
});
