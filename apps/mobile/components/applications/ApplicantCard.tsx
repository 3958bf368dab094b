import type { ApplicantDetails, Application } from "@crewgrid/api-client";
import { openURL } from "expo-linking";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useToday } from "../../hooks/certifications/useToday";
import { spacing } from "../../theme/tokens";
import { buildMailUrl, buildPhoneUrl } from "../../utils/contactUrls";
import { formatLocation } from "../../utils/countries";
import { formatPartialDate, getPeriodStart } from "../../utils/partialDate";
import { showErrorToast } from "../../utils/toast";
import { MemberRow } from "../members/MemberRow";
import { openChat } from "../network/openChat";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { LabelledValue } from "../ui/LabelledValue";
import { Column, Row } from "../ui/Stack";
import { StageBadge } from "./StageBadge";

type ApplicantCardProps = { application: Application; details: ApplicantDetails | null };

function ContactDetails({
  application,
  details,
}: {
  application: Application;
  details: ApplicantDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { email, phone } = details;
  const subject = t("applications.review.emailSubject", { title: application.job.title });

  function openExternalApp(url: string): void {
    openURL(url).catch(() => showErrorToast(t("applications.review.noApp")));
  }

  return (
    <>
      <Divider />
      <Column gap="sm">
        <LabelledValue
          label={t("applications.review.location")}
          value={formatLocation(details.city, details.country)}
        />
        <LabelledValue label={t("applications.review.email")} value={email} />
        {phone !== null && <LabelledValue label={t("applications.review.phone")} value={phone} />}
      </Column>
      <Row wrap style={styles.actions}>
        <Button
          variant="outline"
          size="small"
          icon={Mail}
          label={t("applications.review.email")}
          onPress={() => openExternalApp(buildMailUrl(email, subject))}
          style={styles.action}
        />
        {phone !== null && (
          <Button
            variant="outline"
            size="small"
            icon={Phone}
            label={t("applications.review.call")}
            onPress={() => openExternalApp(buildPhoneUrl(phone))}
            style={styles.action}
          />
        )}
        {details.canMessage && (
          <Button
            variant="outline"
            size="small"
            icon={MessageCircle}
            label={t("applications.review.message")}
            onPress={() => openChat(application.userId)}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

export function ApplicantCard({ application, details }: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const availableFrom = details?.availableFrom;
  return (
    <Card style={styles.card}>
      <Column>
        <MemberRow member={application.applicant} />
        <Row wrap gap="sm">
          <StageBadge application={application} />
          {availableFrom ? (
            <Badge
              icon={CalendarCheck}
              label={
                getPeriodStart(availableFrom) <= today
                  ? t("applications.review.availableNow")
                  : t("applications.review.availableFrom", {
                      date: formatPartialDate(availableFrom),
                    })
              }
            />
          ) : null}
        </Row>
      </Column>
      {details && <ContactDetails application={application} details={details} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  actions: { columnGap: spacing.sm, marginBottom: -spacing.xs },
  action: { flexGrow: 1 },
});
