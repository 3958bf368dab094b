import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { usePassportQuery } from "../../hooks/passport/usePassportQuery";
import type { PrintDocument } from "../../platform/PlatformServices";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";

function openPassport(): void {
  router.push("/passport");
}

type AttachPassportRowProps = {
  isDisabled: boolean;
  isRendering: boolean;
  onAttach: (document: PrintDocument) => void;
};

/** Attaches the Passport with its remembered options. */
export function AttachPassportRow({
  isDisabled,
  isRendering,
  onAttach,
}: AttachPassportRowProps): ReactElement {
  const { t } = useTranslation();
  const { data: passport, error } = usePassportQuery();

  function getSubtitle(): string {
    if (isRendering) return t("passport.cv.preparing");
    if (!passport) return error ? getErrorMessage(error) : t("states.loading");
    return t("passport.cv.passportSummary", { count: passport.content.sections.length });
  }

  return (
    <ListRow
      icon={BookUser}
      title={t("passport.cv.attachPassport")}
      accessibilityLabel={t("passport.cv.attachPassport")}
      subtitle={getSubtitle()}
      isDisabled={isDisabled || !passport || passport.isPhotoLoading}
      onPress={() => passport && onAttach(passport.document)}
      action={
        <IconButton
          icon={Eye}
          iconSize={20}
          color="secondary"
          label={t("passport.cv.previewPassport")}
          isLoading={isRendering}
          onPress={openPassport}
        />
      }
    />
  );
}

/** A browser gives the page no PDF to attach, so the member saves the Passport and uploads it. */
export function OpenPassportRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={BookUser}
      title={t("passport.title")}
      subtitle={t("passport.cv.passportOnWeb")}
      onPress={openPassport}
    />
  );
}
