import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { OnboardingForm } from "../../hooks/onboarding/useOnboardingForm";
import { getCountryName } from "../../utils/countries";
import { joinDetails } from "../../utils/text";
import { CategoryBadge } from "../categories/CategoryBadge";
import { PhotoField } from "../forms/PhotoField";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

/** The photo field, above the earlier steps' answers as the profile will show them. */
export function ProfilePreview({ form: { control } }: Pick<OnboardingForm, "form">): ReactElement {
  const { t } = useTranslation();
  const [name, headline, country, memberType, categories] = useWatch({
    control,
    name: ["name", "headline", "country", "memberType", "categories"],
  });
  return (
    <Card>
      <PhotoField
        isOptional
        control={control}
        name="photoUrl"
        label={t("onboarding.photo.label")}
      />
      <Column gap="xs">
        <Text variant="title">{name}</Text>
        <Text>{headline}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(t(`common.memberTypes.${memberType}`), country && getCountryName(country))}
        </Text>
      </Column>
      <Row wrap gap="sm">
        {categories.map((category) => (
          <CategoryBadge key={category} category={category} />
        ))}
      </Row>
    </Card>
  );
}
