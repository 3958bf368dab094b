import { type Profile, updateProfile, zMemberType } from "@crewgrid/api-client";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { showSuccessToast } from "../../utils/toast";
import {
  categoriesSchema,
  countrySchema,
  MAX_HEADLINE_LENGTH,
  MAX_NAME_LENGTH,
  optionalDateSchema,
  createOptionalTextSchema,
  photoSchema,
  createRequiredChoiceSchema,
  createRequiredTextSchema,
} from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { useGoBack } from "../useGoBack";
import { type PhotoUpload, usePhotoUpload } from "../usePhotoUpload";
import { useApplyProfileChanges } from "./useApplyProfileChanges";

const MAX_PHONE_LENGTH = 40;

const headerSchema = z.object({
  photo: photoSchema.nullable(),
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  headline: createOptionalTextSchema(MAX_HEADLINE_LENGTH),
  memberType: createRequiredChoiceSchema(zMemberType),
  country: countrySchema,
  city: createOptionalTextSchema(MAX_NAME_LENGTH),
  phone: createOptionalTextSchema(MAX_PHONE_LENGTH),
  availableFrom: optionalDateSchema,
  categories: categoriesSchema,
});

type HeaderForm = ApiForm<z.input<typeof headerSchema>, z.output<typeof headerSchema>> & {
  upload: PhotoUpload;
};

export function useHeaderForm(profile: Profile): HeaderForm {
  const { t } = useTranslation();
  const goBack = useGoBack("/profile");
  const upload = usePhotoUpload("avatar");
  const applyProfileChanges = useApplyProfileChanges();

  const apiForm = useApiForm({
    schema: headerSchema,
    draftKey: "profile-header",
    defaultValues: {
      photo: profile.photoUrl,
      name: profile.name,
      headline: profile.headline,
      memberType: profile.memberType,
      country: profile.country,
      city: profile.city ?? "",
      phone: profile.phone ?? "",
      availableFrom: profile.availableFrom,
      categories: profile.categories,
    },
    async send({ photo, ...details }, { client }) {
      const photoUrl = await upload.uploadPhoto(photo);
      return updateProfile({ client, body: { ...details, photoUrl } });
    },
    onSuccess({ data }) {
      applyProfileChanges(data, ["getMe", "listFeedPosts", "listPosts"]);
      showSuccessToast(t("profiles.header.saved"));
      goBack();
    },
  });
  return { ...apiForm, upload };
}
