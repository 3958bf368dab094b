import Download from "lucide-react-native/icons/download";
import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useExportPassportMutation } from "../../hooks/passport/useExportPassportMutation";
import type { Passport } from "../../hooks/passport/usePassportQuery";
import { usePlatform } from "../../hooks/usePlatform";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

/** Save and Share on a phone; Print in the web version. None of them needs a connection. */
export function ExportButtons({ passport }: { passport: Passport }): ReactElement {
  const { t } = useTranslation();
  const { pdfRenderer } = usePlatform();
  const saveMutation = useExportPassportMutation("save");
  const shareMutation = useExportPassportMutation("share");
  const { document, isPhotoLoading } = passport;

  if (pdfRenderer.output === "print-dialog") {
    return (
      <Button
        icon={Printer}
        label={t("passport.print")}
        isLoading={saveMutation.isPending}
        isDisabled={isPhotoLoading}
        onPress={() => saveMutation.mutate(document)}
      />
    );
  }
  return (
    <Row gap="md">
      <Button
        variant="outline"
        icon={Download}
        label={t("common.save")}
        accessibilityLabel={t("passport.save")}
        isLoading={saveMutation.isPending}
        isDisabled={isPhotoLoading || shareMutation.isPending}
        onPress={() => saveMutation.mutate(document)}
      />
      <Button
        fill
        icon={Share}
        label={t("passport.share")}
        isLoading={shareMutation.isPending}
        isDisabled={isPhotoLoading || saveMutation.isPending}
        onPress={() => shareMutation.mutate(document)}
      />
    </Row>
  );
}
