import { completeOnboarding, zMemberType } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import {
  categoriesSchema,
  countrySchema,
  MAX_HEADLINE_LENGTH,
  MAX_NAME_LENGTH,
  photoSchema,
  createRequiredTextSchema,
} from "../../utils/validation";
import { type ApiForm, useApiForm } from "../useApiForm";
import { type PhotoUpload, usePhotoUpload } from "../usePhotoUpload";
import { useSession } from "../useSession";

const onboardingSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, t("onboarding.details.nameRequired")),
  headline: createRequiredTextSchema(MAX_HEADLINE_LENGTH, t("onboarding.details.headlineRequired")),
  country: countrySchema,
  memberType: zMemberType,
  categories: categoriesSchema,
  photoUrl: photoSchema.nullable(),
});

export type OnboardingForm = ApiForm<
  z.input<typeof onboardingSchema>,
  z.output<typeof onboardingSchema>
>;

export function useOnboardingForm(): OnboardingForm & { upload: PhotoUpload } {
  const { updateUser } = useSession();
  const upload = usePhotoUpload("avatar");
  const apiForm = useApiForm({
    schema: onboardingSchema,
    defaultValues: {
      name: "",
      headline: "",
      country: null,
      memberType: "professional",
      categories: [],
      photoUrl: null,
    },
    draftKey: "onboarding",
    send: async (values, { client }) => {
      const photoUrl = await upload.uploadPhoto(values.photoUrl);
      return completeOnboarding({ client, body: { ...values, photoUrl } });
    },
    onSuccess: ({ data }) => updateUser(data),
  });
  return { ...apiForm, upload };
}
