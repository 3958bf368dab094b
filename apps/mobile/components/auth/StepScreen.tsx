import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { FormScreen, type FormScreenProps } from "../layout/FormScreen";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { BrandFrame } from "./BrandFrame";
import { RequestErrorBanner } from "./RequestErrorBanner";

export type StepScreenProps = FormScreenProps & {
  icon?: LucideIcon;
  summary: string;
  error?: Error | null;
};

/** One step of signing up or in: a form under a large title and a sentence. */
export function StepScreen({
  icon,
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
        {icon && <IconTile icon={icon} size={56} />}
        <Column style={styles.introduction}>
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

const styles = StyleSheet.create({ introduction: { gap: 6, marginBottom: spacing.sm } });
