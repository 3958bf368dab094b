import type { Profile } from "@crewgrid/api-client";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useExportFileMutation } from "../../hooks/useExportFileMutation";
import { exportJsonResume } from "../../profile-import/exportJsonResume";
import { openWebPage } from "../../utils/openWebPage";
import { ScrollContent } from "../layout/ScrollContent";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { NumberedStep } from "./NumberedStep";

const LINKEDIN_DATA_URL = "https://www.linkedin.com/mypreferences/d/download-my-data";

const LINKEDIN_STEPS = ["request", "download", "choose"] as const;

/** How to get a file to import, and the export to JSON Resume. */
export function ImportIntroduction({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const saveMutation = useExportFileMutation("save");
  return (
    <ScrollContent>
      <Card>
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            {t("profileImport.start.title")}
          </Text>
          <Text color="secondary">{t("profileImport.start.message")}</Text>
        </Column>
        <Divider />
        <Text role="heading" aria-level={3} variant="bodyStrong">
          {t("profileImport.start.linkedIn")}
        </Text>
        {LINKEDIN_STEPS.map((step, index) => (
          <NumberedStep
            key={step}
            stepNumber={index + 1}
            text={t(`profileImport.start.steps.${step}`)}
          />
        ))}
        <Button
          variant="outline"
          size="small"
          icon={ExternalLink}
          label={t("profileImport.start.openLinkedIn")}
          onPress={() => void openWebPage(LINKEDIN_DATA_URL)}
        />
      </Card>
      <Banner
        tone="success"
        icon={ShieldCheck}
        title={t("profileImport.start.privacyTitle")}
        message={t("profileImport.start.privacyMessage")}
      />
      <RowGroup>
        <ListRow
          icon={Download}
          title={t("profileImport.export.title")}
          subtitle={t("profileImport.export.subtitle")}
          isDisabled={saveMutation.isPending}
          onPress={() => saveMutation.mutate(exportJsonResume(profile, email))}
        />
      </RowGroup>
    </ScrollContent>
  );
}
