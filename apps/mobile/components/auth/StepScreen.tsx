import type { ReactElement } from "react";
import { View } from "react-native";

import { FormScreen, type FormScreenProps } from "../layout/FormScreen";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { BrandFrame } from "./BrandFrame";
import { RequestErrorBanner } from "./RequestErrorBanner";

export type StepScreenProps = FormScreenProps & { summary: string; error?: Error | null };

/** One step of signing up or in: a form under a large title and a sentence. */
export function StepScreen({
  summary,
  error,
  footer,
  children,
  ...formProps
}: StepScreenProps): ReactElement {
  return (
    <BrandFrame>
      <FormScreen
        backButton="back"
        hasBorder={false}
        titleContent={<View />}
        footer={
          <>
            <RequestErrorBanner error={error} onRetry={formProps.onSubmit} />
            {footer}
          </>
        }
        {...formProps}
      >
        <Column style={{ gap: 6 }}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
            {formProps.title}
          </Text>
          <Text color="secondary">{summary}</Text>
        </Column>
        {children}
      </FormScreen>
    </BrandFrame>
  );
}
