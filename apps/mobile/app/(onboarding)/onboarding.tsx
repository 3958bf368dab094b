import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { StepScreen } from "../../components/auth/StepScreen";
import { CategoryGridField } from "../../components/forms/CategoryGridField";
import { UploadProgress } from "../../components/forms/UploadProgress";
import { DetailsFields } from "../../components/onboarding/DetailsFields";
import { ProfilePreview } from "../../components/onboarding/ProfilePreview";
import { StepProgress } from "../../components/onboarding/StepProgress";
import { SwitchAccountPrompt } from "../../components/onboarding/SwitchAccountPrompt";
import { useOnboardingForm } from "../../hooks/onboarding/useOnboardingForm";
import { useOnboardingSteps } from "../../hooks/onboarding/useOnboardingSteps";
import { isEarlyCareer } from "../../utils/memberTypes";

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const onboardingForm = useOnboardingForm();
  const { form, isSubmitting, upload } = onboardingForm;
  const { stepIndex, stepName, completeStep, openPreviousStep } =
    useOnboardingSteps(onboardingForm);
  const categoryCount = useWatch({ control: form.control, name: "categories" }).length;
  const memberType = useWatch({ control: form.control, name: "memberType" });
  const title =
    stepName === "categories" && isEarlyCareer(memberType)
      ? t("onboarding.categories.earlyCareerTitle")
      : t(`onboarding.${stepName}.title`);

  const submitLabels = {
    details: t("common.continue"),
    categories:
      categoryCount > 0
        ? t("onboarding.categories.continueWithCount", { count: categoryCount })
        : t("common.continue"),
    photo: t("onboarding.photo.finish"),
  };

  return (
    <StepScreen
      key={stepName}
      title={title}
      summary={t(`onboarding.${stepName}.summary`)}
      titleContent={<StepProgress stepIndex={stepIndex} />}
      backButton={stepIndex === 0 ? "none" : "back"}
      onBack={openPreviousStep}
      submitLabel={submitLabels[stepName]}
      onSubmit={() => void completeStep()}
      isSubmitting={isSubmitting}
      requiresConnection={stepName === "photo"}
      footer={<UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />}
    >
      {stepName === "details" && (
        <>
          <DetailsFields form={form} />
          <SwitchAccountPrompt />
        </>
      )}
      {stepName === "categories" && <CategoryGridField control={form.control} name="categories" />}
      {stepName === "photo" && <ProfilePreview form={form} />}
    </StepScreen>
  );
}
