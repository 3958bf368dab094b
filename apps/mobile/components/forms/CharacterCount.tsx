import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { countCodePoints } from "../../utils/text";
import { Text } from "../ui/Text";

type CharacterCountProps = { text: string; maxLength: number };

export function CharacterCount({ text, maxLength }: CharacterCountProps): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  return (
    <Text variant="small" color={length > maxLength ? "error" : "secondary"}>
      {t("forms.characterCount", { length, maxLength })}
    </Text>
  );
}
