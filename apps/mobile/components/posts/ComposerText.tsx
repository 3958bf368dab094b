import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PostControl } from "../../hooks/posts/usePostForm";
import { FieldError } from "../forms/Field";
import { Input } from "../ui/Input";
import { Column } from "../ui/Stack";

export function ComposerText({ control }: { control: PostControl }): ReactElement {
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
        style={styles.input}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 0, borderWidth: 0, backgroundColor: "transparent" },
  input: { minHeight: 96, paddingVertical: 0, paddingRight: 0, fontSize: 17, lineHeight: 24 },
});
