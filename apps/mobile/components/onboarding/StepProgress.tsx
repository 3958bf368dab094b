import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ONBOARDING_STEPS } from "../../hooks/onboarding/useOnboardingSteps";
import { SegmentedBar } from "../ui/SegmentedBar";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function StepProgress({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  const position = { step: stepIndex + 1, stepCount: ONBOARDING_STEPS.length };
  return (
    <Row gap="md">
      <Column fill>
        <SegmentedBar
          label={t("onboarding.progressLabel", position)}
          segments={ONBOARDING_STEPS.map((_, index) => (index <= stepIndex ? "primary" : "border"))}
        />
      </Column>
      <Text aria-hidden variant="caption" color="secondary">
        {t("onboarding.progress", position)}
      </Text>
    </Row>
  );
}
