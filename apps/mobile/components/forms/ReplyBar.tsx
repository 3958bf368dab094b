import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement, Ref } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { sizes } from "../../theme/tokens";
import { countCodePoints } from "../../utils/text";
import { OfflineNotice } from "../states/OfflineNotice";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { Column, Row } from "../ui/Stack";
import { CharacterCount } from "./CharacterCount";
import { FieldError, type FieldProps } from "./Field";

/** The share of `maxLength` from which the character count shows. */
const COUNT_THRESHOLD = 0.8;

type ReplyBarProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  sendLabel: string;
  maxLength: number;
  isSubmitting: boolean;
  onSubmit: () => void;
  inputRef?: Ref<TextInput>;
};

/** A growing text box with a send button, for a screen's footer. `label` is its placeholder. */
export function ReplyBar<Values extends FieldValues, Output>({
  control,
  name,
  label,
  sendLabel,
  maxLength,
  isSubmitting,
  onSubmit,
  inputRef,
}: ReplyBarProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value;
  return (
    <>
      <OfflineNotice message={t("states.offline.formDisabled")} />
      <Row gap="md" align="flex-end">
        <Input
          multiline
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={field.onChange}
          isInvalid={fieldState.invalid}
          frameStyle={styles.frame}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={sendLabel}
          isLoading={isSubmitting}
          isDisabled={!isOnline || text.trim() === ""}
          onPress={onSubmit}
        />
      </Row>
      {(fieldState.invalid || countCodePoints(text) >= maxLength * COUNT_THRESHOLD) && (
        <Row gap="sm">
          <Column fill>
            <FieldError message={fieldState.error?.message} />
          </Column>
          <CharacterCount text={text} maxLength={maxLength} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: sizes.touchTarget, borderRadius: sizes.touchTarget / 2 },
  input: { maxHeight: 130, paddingVertical: 10 },
});
