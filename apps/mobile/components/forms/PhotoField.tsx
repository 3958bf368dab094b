import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useImagePicker } from "../../hooks/useImagePicker";
import { createThemedStyles } from "../../theme/createThemedStyles";
import type { Photo } from "../../utils/validation";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { Field, type FieldProps } from "./Field";
import { PhotoPermissionBanner } from "./PhotoPermissionBanner";
import { PhotoPreview } from "./PhotoPreview";

type PhotoFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  shape?: "avatar" | "logo" | "banner";
};

/** One photo. The form holds a `Photo` or `null`; `usePhotoUpload` turns it into a media URL. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  shape = "avatar",
  ...labelProps
}: PhotoFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const { pickImages, isPicking, isPermissionDenied, openSettings } = useImagePicker({
    shouldKeepTransparency: shape === "logo",
  });
  const photo: Photo | null = field.value;
  const messageGroup = shape === "avatar" ? "photo" : "image";

  async function pickPhoto(): Promise<void> {
    const [attachment] = await pickImages(1);
    if (attachment) field.onChange(attachment);
  }

  return (
    <Field {...labelProps} focusRef={ref} error={fieldState.error?.message}>
      <Row wrap style={styles.row}>
        <Touchable
          aria-label={labelProps.label}
          onPress={() => void pickPhoto()}
          style={[styles.frame, styles[shape]]}
        >
          {photo ? (
            <PhotoPreview photo={photo} label="" />
          ) : (
            <Icon icon={Camera} size={28} color="primary" />
          )}
        </Touchable>
        <Button
          variant="outline"
          size="small"
          label={t(`forms.${messageGroup}.${photo ? "change" : "add"}`)}
          isLoading={isPicking}
          onPress={() => void pickPhoto()}
        />
        {photo ? (
          <Button
            variant="dangerText"
            size="small"
            label={t("common.remove")}
            accessibilityLabel={t("common.removeNamed", { name: labelProps.label })}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
      {isPermissionDenied && <PhotoPermissionBanner onOpenSettings={openSettings} />}
    </Field>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radius }) => ({
  row: { columnGap: spacing.lg, rowGap: spacing.xs },
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: tones.primary.background,
  },
  avatar: { width: 72, height: 72, borderRadius: radius.pill },
  logo: { width: 72, height: 72, borderRadius: 18 },
  banner: { width: "100%", aspectRatio: 3, borderRadius: radius.lg },
}));
