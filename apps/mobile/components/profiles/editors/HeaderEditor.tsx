import type { Profile } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHeaderForm } from "../../../hooks/profiles/useHeaderForm";
import { MEMBER_TYPE_OPTIONS } from "../../../utils/memberTypes";
import { CategoryGridField } from "../../forms/CategoryGridField";
import { CountryField } from "../../forms/CountryField";
import { DateField } from "../../forms/DateField";
import { DiscardDraftButton } from "../../forms/DiscardDraftButton";
import { NameAndHeadlineFields } from "../../forms/NameAndHeadlineFields";
import { PhotoField } from "../../forms/PhotoField";
import { PickerField } from "../../forms/PickerField";
import { TextField } from "../../forms/TextField";
import { UploadProgress } from "../../forms/UploadProgress";
import { FormScreen } from "../../layout/FormScreen";

export function HeaderEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, upload } = useHeaderForm(profile);
  const { control } = form;

  return (
    <FormScreen
      title={t("profiles.header.title")}
      actions={<DiscardDraftButton form={form} isSubmitting={isSubmitting} isEdit />}
      footer={<UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />}
      submitLabel={t("common.save")}
      isSubmitting={isSubmitting}
      onSubmit={submit}
    >
      <PhotoField isOptional control={control} name="photo" label={t("profiles.header.photo")} />
      <NameAndHeadlineFields form={form} />
      <PickerField
        control={control}
        name="memberType"
        label={t("profiles.header.memberType")}
        options={MEMBER_TYPE_OPTIONS}
      />
      <CountryField control={control} name="country" />
      <TextField
        isOptional
        control={control}
        name="city"
        label={t("profiles.header.city")}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <TextField
        isOptional
        control={control}
        name="phone"
        label={t("profiles.header.phone")}
        hint={t("profiles.header.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <DateField
        isOptional
        control={control}
        name="availableFrom"
        label={t("profiles.header.availableFrom")}
        hint={t("profiles.header.availableFromHint")}
      />
      <CategoryGridField
        control={control}
        name="categories"
        label={t("profiles.header.categories")}
      />
    </FormScreen>
  );
}
