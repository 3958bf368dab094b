import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, type TextInput, type TextInputProps } from "react-native";

import { sizes } from "../../theme/tokens";
import { countCodePoints } from "../../utils/text";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { Column, Row } from "../ui/Stack";
import { CharacterCount } from "./CharacterCount";
import { FieldError } from "./Field";

/** The fraction of `maxLength` from which the character count shows. */
const COUNT_THRESHOLD = 0.8;

export type MessageBarProps = Pick<TextInputProps, "onChangeText" | "onKeyPress"> & {
  /** Also the placeholder. */
  label: string;
  sendLabel: string;
  text: string;
  maxLength: number;
  errorMessage?: string;
  canSubmit: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  inputRef?: Ref<TextInput>;
  /** An `IconButton` before the text box. */
  leading?: ReactNode;
};

/** A growing text box with a send button, for a screen's footer. `ReplyBar` binds it to a form. */
export function MessageBar({
  label,
  sendLabel,
  text,
  maxLength,
  errorMessage,
  canSubmit,
  isSubmitting,
  onSubmit,
  inputRef,
  leading,
  ...inputProps
}: MessageBarProps): ReactElement {
  const isInvalid = errorMessage !== undefined;
  return (
    <>
      <Row gap="md" align="flex-end">
        {leading}
        <Input
          {...inputProps}
          multiline
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          value={text}
          isInvalid={isInvalid}
          frameStyle={styles.frame}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={sendLabel}
          isLoading={isSubmitting}
          isDisabled={!canSubmit}
          onPress={onSubmit}
        />
      </Row>
      {(isInvalid || countCodePoints(text) >= maxLength * COUNT_THRESHOLD) && (
        <Row gap="sm">
          <Column fill>
            <FieldError message={errorMessage} />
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
