import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PostControl } from "../../hooks/posts/usePostForm";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { spacing } from "../../theme/tokens";
import { CATEGORY_OPTIONS } from "../../utils/categories";
import { FieldError } from "../forms/Field";
import { Avatar } from "../media/Avatar";
import { ProjectPicker } from "../projects/ProjectPicker";
import { Chip } from "../ui/Chip";
import { OptionSheet } from "../ui/OptionSheet";
import { Column, Row } from "../ui/Stack";

/** The author's avatar beside the post's category and linked project. */
export function ComposerOptions({ control }: { control: PostControl }): ReactElement {
  const { t } = useTranslation();
  const { profile } = useCurrentUser();
  const category = useController({ control, name: "category" });
  const projectId = useController({ control, name: "projectId" });
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const selectedOption = CATEGORY_OPTIONS.find(({ value }) => value === category.field.value);
  const categoryName = selectedOption?.label ?? t("forms.chooseCategory");
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <Avatar member={profile} />
        <Row fill wrap style={{ columnGap: spacing.sm, marginTop: -2 }}>
          <Chip
            label={
              selectedOption ? t(`categories.${selectedOption.value}.shortName`) : categoryName
            }
            accessibilityLabel={t("common.labelWithValue", {
              label: t("forms.category"),
              value: categoryName,
            })}
            icon={selectedOption?.icon}
            trailingIcon={ChevronDown}
            onPress={() => setIsChoosingCategory(true)}
          />
          <ProjectPicker projectId={projectId.field.value} onChange={projectId.field.onChange} />
        </Row>
      </Row>
      <FieldError message={(category.fieldState.error ?? projectId.fieldState.error)?.message} />
      <OptionSheet
        isOpen={isChoosingCategory}
        onClose={() => setIsChoosingCategory(false)}
        title={t("forms.category")}
        options={CATEGORY_OPTIONS}
        value={category.field.value}
        onSelect={category.field.onChange}
      />
    </Column>
  );
}
