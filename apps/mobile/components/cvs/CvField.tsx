import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_CV_MEGABYTES, useCvUpload, useIsCvUploading } from "../../hooks/cvs/useCvUpload";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlatform } from "../../hooks/usePlatform";
import type { LocalFile } from "../../platform/PlatformServices";
import { Field, type PresetFieldProps } from "../forms/Field";
import { UploadProgress } from "../forms/UploadProgress";
import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";
import { AttachPassportRow, OpenPassportRow } from "./PassportRows";
import { SavedCvList } from "./SavedCvList";

/** Chooses a saved CV, or uploads the Career Passport or a PDF and chooses that. */
export function CvField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: PresetFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { pickers, pdfRenderer } = usePlatform();
  const { field, fieldState } = useController({ control, name });
  const upload = useCvUpload((cv) => field.onChange(cv.url));
  const isOnline = useIsOnline();
  const isDisabled = useIsCvUploading() || !isOnline;

  async function pickPdf(): Promise<LocalFile | undefined> {
    const [file] = await pickers.pickDocuments({ mimeTypes: ["application/pdf"] });
    return file;
  }

  return (
    <Field label={t("passport.cv.label")} {...labelProps} error={fieldState.error?.message}>
      <Column gap="sm">
        <RowGroup>
          {pdfRenderer.output === "file" ? (
            <AttachPassportRow
              isDisabled={isDisabled}
              isRendering={upload.isRenderingPassport}
              onAttach={(document) =>
                upload.startUpload({
                  getFile: () => pdfRenderer.renderPdf(document),
                  isPassport: true,
                })
              }
            />
          ) : (
            <OpenPassportRow />
          )}
          <ListRow
            icon={Upload}
            title={t("passport.cv.upload")}
            accessibilityLabel={t("passport.cv.upload")}
            subtitle={t("passport.cv.uploadHint", { limit: MAX_CV_MEGABYTES })}
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => upload.startUpload({ getFile: pickPdf, isPassport: false })}
          />
        </RowGroup>
        <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
        {upload.errorMessage !== null && (
          <Banner
            tone="error"
            title={t("passport.cv.uploadFailed")}
            message={upload.errorMessage}
            action={
              upload.retryUpload && isOnline
                ? { label: t("common.retry"), onPress: upload.retryUpload }
                : undefined
            }
          />
        )}
        <SavedCvList selectedUrl={field.value} onSelect={field.onChange} />
      </Column>
    </Field>
  );
}
