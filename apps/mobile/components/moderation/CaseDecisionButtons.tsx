import type { ReportCase } from "@crewgrid/api-client";
import EyeOff from "lucide-react-native/icons/eye-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCaseDecisionMutation } from "../../hooks/moderation/caseQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ConfirmWriteSheet } from "../forms/ConfirmWriteSheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

type CaseProps = { reportCase: ReportCase };

function HideButton({ reportCase }: CaseProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useCaseDecisionMutation(reportCase, "hide");
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = t(`moderation.targetNouns.${reportCase.targetType}`);
  return (
    <>
      <Button
        fill
        variant="outline"
        size="small"
        icon={EyeOff}
        label={t("moderation.reports.decisions.hide")}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmWriteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("moderation.reports.hideTitle", { noun })}
        message={t("moderation.reports.hideMessage")}
        confirmLabel={t("moderation.reports.hideConfirm", { noun })}
        mutation={mutation}
      />
    </>
  );
}

/** Dismiss and Hide for an open case, and Undo for a decided one. */
export function CaseDecisionButtons({ reportCase }: CaseProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOpen = reportCase.status === "open";
  const decision = isOpen ? "dismiss" : "undo";
  const { mutate, isPending } = useCaseDecisionMutation(reportCase, decision);
  return (
    <Row gap="sm">
      <Button
        fill
        variant="neutral"
        size="small"
        icon={isOpen ? undefined : Undo2}
        label={t(`moderation.reports.decisions.${decision}`)}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => mutate()}
      />
      {isOpen && <HideButton reportCase={reportCase} />}
    </Row>
  );
}
