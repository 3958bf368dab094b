import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PostControl } from "../../hooks/posts/usePostForm";
import { FieldError } from "../forms/Field";
import { Input } from "../ui/Input";
import { Column } from "../ui/Stack";

type ComposerTextProps = { control: PostControl; hasPhotos: boolean };

export function ComposerText({ control, hasPhotos }: ComposerTextProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "text" });
  return (
    <Column gap="sm">
      {/* Above the text, which has no frame and can be taller than the screen. */}
      <FieldError message={fieldState.error?.message} />
      <Input
        autoFocus
        multiline
        ref={ref}
        scrollEnabled={false}
        aria-label={t("posts.composer.text")}
        placeholder={t("posts.composer.placeholder")}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        frameStyle={styles.frame}
        style={[styles.input, !hasPhotos && styles.tallInput]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 0, borderWidth: 0, backgroundColor: "transparent" },
  input: { minHeight: 48, paddingVertical: 0, paddingRight: 0, fontSize: 17, lineHeight: 24 },
  // A tap on the empty space under the text reopens the keyboard.
  tallInput: { minHeight: 160 },
});
