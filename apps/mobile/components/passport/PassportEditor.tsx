import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Passport } from "../../hooks/passport/usePassportQuery";
import { spacing } from "../../theme/tokens";
import { hasAnySection } from "../../utils/profileSections";
import { ScrollContent } from "../layout/ScrollContent";
import { Banner } from "../ui/Banner";
import { RowGroup } from "../ui/RowGroup";
import { Column, Row } from "../ui/Stack";
import { ContactDetailsRow } from "./ContactDetailsRow";
import { ExportButtons } from "./ExportButtons";
import { FirstPagePreview } from "./FirstPagePreview";
import { FormatChips } from "./FormatChips";
import { FullPreview } from "./FullPreview";
import { SectionsRow } from "./SectionsRow";

type EditorProps = { passport: Passport };

function PassportControls({
  passport,
  preview,
}: EditorProps & { preview?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormatChips passport={passport} />
      {!hasAnySection(passport.profile) && (
        <Banner
          tone="primary"
          title={t("passport.emptyProfile.title")}
          message={t("passport.emptyProfile.message")}
          action={{
            label: t("passport.emptyProfile.action"),
            onPress: () => router.push("/import"),
          }}
        />
      )}
      {passport.isPhotoUnavailable && (
        <Banner tone="warning" message={t("passport.photoUnavailable")} />
      )}
      {preview}
      <RowGroup>
        <SectionsRow passport={passport} />
        <ContactDetailsRow passport={passport} />
      </RowGroup>
    </>
  );
}

/** The first page between its options. The screen's footer holds the export buttons. */
export function NarrowPassportEditor({ passport }: EditorProps): ReactElement {
  return (
    <ScrollContent>
      <PassportControls
        passport={passport}
        preview={<FirstPagePreview document={passport.document} />}
      />
    </ScrollContent>
  );
}

/** The whole document at reading size, beside its options and the export buttons. */
export function WidePassportEditor({ passport }: EditorProps): ReactElement {
  return (
    <Row fill align="stretch" gap="xl" style={styles.panes}>
      <FullPreview document={passport.document} />
      <Column gap="md" style={styles.controls}>
        <PassportControls passport={passport} />
        <ExportButtons passport={passport} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { width: "100%", maxWidth: 1180, alignSelf: "center", padding: spacing.xl },
  controls: { width: 320 },
});
