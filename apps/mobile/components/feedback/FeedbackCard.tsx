import type { Feedback } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuthorLine } from "../members/AuthorLine";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { ExpandableText } from "../ui/ExpandableText";
import { Row } from "../ui/Stack";
import { FEEDBACK_STYLES } from "./feedbackStyles";

export function FeedbackCard({ feedback }: { feedback: Feedback }): ReactElement {
  const { t } = useTranslation();
  const { member, kind, text, appVersion, createdAt } = feedback;
  return (
    <Card>
      <AuthorLine author={member} createdAt={createdAt} />
      <ExpandableText text={text} />
      <Row gap="sm">
        <Badge {...FEEDBACK_STYLES[kind]} label={t(`settings.feedback.kinds.${kind}`)} />
        <Badge label={t("moderation.feedback.version", { version: appVersion })} />
      </Row>
    </Card>
  );
}
