import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  MAX_POST_IMAGES,
  MAX_POST_LENGTH,
  type PostSource,
  usePostForm,
} from "../../hooks/posts/usePostForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useHaptics } from "../../hooks/useHaptics";
import { useImagePicker } from "../../hooks/useImagePicker";
import { spacing } from "../../theme/tokens";
import { showSuccessToast } from "../../utils/toast";
import { CharacterCount } from "../forms/CharacterCount";
import { DiscardDraftButton } from "../forms/DiscardDraftButton";
import { FieldError } from "../forms/Field";
import { PhotoPermissionBanner } from "../forms/PhotoPermissionBanner";
import { UploadProgress } from "../forms/UploadProgress";
import { FormScreen } from "../layout/FormScreen";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";
import { ComposerOptions } from "./ComposerOptions";
import { ComposerPhotos } from "./ComposerPhotos";
import { ComposerText } from "./ComposerText";

/** Writes a new post, or edits `post`. */
export function Composer(source: PostSource): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { playSuccess } = useHaptics();
  const { pickImages, isPicking, isPermissionDenied, openSettings } = useImagePicker();
  const isEdit = source.post !== undefined;
  const { form, submit, isSubmitting, upload } = usePostForm(source, () => {
    playSuccess();
    showSuccessToast(t(isEdit ? "posts.composer.updated" : "posts.composer.published"));
    goBack();
  });
  const { control } = form;
  const text = useWatch({ control, name: "text" });
  const { field: photos, fieldState: photosState } = useController({ control, name: "imageUrls" });
  const hasPhotos = photos.value.length > 0;
  const remainingPhotoCount = MAX_POST_IMAGES - photos.value.length;

  async function addPhotos(): Promise<void> {
    const attachments = await pickImages(remainingPhotoCount);
    photos.onChange([...form.getValues("imageUrls"), ...attachments]);
    // A photo resolves the error of an empty post, which belongs to the text field.
    if (form.getFieldState("text").invalid) await form.trigger("text");
  }

  const toolbar = (
    <Row wrap justify="space-between" style={{ marginTop: -spacing.sm }}>
      <Button
        variant="text"
        size="small"
        icon={ImagePlus}
        label={
          remainingPhotoCount > 0
            ? t("posts.composer.addPhotos")
            : t("posts.composer.photoLimit", { maxCount: MAX_POST_IMAGES })
        }
        isLoading={isPicking}
        isDisabled={remainingPhotoCount === 0 || isSubmitting}
        onPress={() => void addPhotos()}
      />
      <CharacterCount text={text} maxLength={MAX_POST_LENGTH} />
    </Row>
  );

  return (
    <FormScreen
      title={t(isEdit ? "posts.menuLabels.edit" : "posts.composer.title")}
      actions={<DiscardDraftButton form={form} isSubmitting={isSubmitting} isEdit={isEdit} />}
      submitLabel={t(isEdit ? "common.save" : "posts.composer.submit")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      isSubmitDisabled={isPicking}
      footer={
        upload.progress === null ? (
          toolbar
        ) : (
          <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
        )
      }
    >
      <ComposerOptions control={control} />
      {isPermissionDenied && <PhotoPermissionBanner onOpenSettings={openSettings} />}
      <ComposerText control={control} hasPhotos={hasPhotos} />
      {hasPhotos && <ComposerPhotos photos={photos.value} onChange={photos.onChange} />}
      <FieldError message={photosState.error?.message} />
    </FormScreen>
  );
}
