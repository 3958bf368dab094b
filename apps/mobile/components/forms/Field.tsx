import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScrollToFieldContext } from "../layout/FormScrollView";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type FieldLabelProps = { label: string; hint?: string; isOptional?: boolean };

/** The props that every field bound to react-hook-form takes. */
export type FieldProps<Values extends FieldValues, Output> = FieldLabelProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** The props of a field that has a label of its own, or needs none. */
export type PresetFieldProps<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output>,
  "label"
> & { label?: string };

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  );
}

type FieldFrameProps = FieldLabelProps & {
  error?: string;
  /** Shown at the end of the label's line, for example a character count. */
  accessory?: ReactNode;
  /** `field.ref`, for a control that takes no text: a failed submit then scrolls to the field. */
  focusRef?: Ref<{ focus: () => void }>;
  children: ReactNode;
};

/** A control between its label and its error or hint. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  accessory,
  focusRef,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);

  useImperativeHandle(focusRef, () => ({
    focus: (): void => {
      if (!frameRef.current) return;
      frameRef.current.focus();
      scrollToField?.(frameRef.current);
    },
  }));

  return (
    <View ref={frameRef} collapsable={false} tabIndex={-1} style={{ gap: 6 }}>
      <Row gap="sm">
        <Row fill wrap style={{ columnGap: 6 }}>
          <Text variant="label" weight="semibold">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="secondary">
              {t("forms.optional")}
            </Text>
          )}
        </Row>
        {accessory}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
