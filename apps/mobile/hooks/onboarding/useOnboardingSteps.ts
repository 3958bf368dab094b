import { useEffect, useState } from "react";

import type { OnboardingForm } from "./useOnboardingForm";

export const ONBOARDING_STEPS = [
  { name: "details", fields: ["name", "headline", "country", "memberType"] },
  { name: "categories", fields: ["categories"] },
  { name: "photo", fields: ["photoUrl"] },
] as const;

type OnboardingSteps = {
  stepIndex: number;
  stepName: (typeof ONBOARDING_STEPS)[number]["name"];
  /** Advances if the step's fields are valid. The last step submits the form. */
  completeStep: () => Promise<void>;
  openPreviousStep: () => void;
};

export function useOnboardingSteps({ form, submit }: OnboardingForm): OnboardingSteps {
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];

  // react-hook-form revalidates a changed field only after a submit, which earlier steps precede.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const field = step.fields.find((stepField) => stepField === name);
          if (field && form.getFieldState(field).invalid) form.clearErrors(field);
        },
      }),
    [form, step],
  );

  // The server can refuse a field of an earlier step, whose message would otherwise be out of view.
  useEffect(
    () =>
      form.subscribe({
        formState: { errors: true },
        callback: ({ errors }) => {
          const invalidStepIndex = ONBOARDING_STEPS.findIndex(({ fields }) =>
            fields.some((field) => errors?.[field]),
          );
          if (invalidStepIndex >= 0) setStepIndex((index) => Math.min(index, invalidStepIndex));
        },
      }),
    [form],
  );

  async function completeStep(): Promise<void> {
    if (stepIndex === ONBOARDING_STEPS.length - 1) submit();
    else if (await form.trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return {
    stepIndex,
    stepName: step.name,
    completeStep,
    openPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
