import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column, Row } from "../ui/Stack";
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
  children: ReactNode;
};

/** A control between its label and its error or hint. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  accessory,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={{ gap: 6 }}>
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
    </Column>
  );
}
