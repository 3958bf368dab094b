import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CompanyFormControl } from "../../hooks/companies/useCompanyForm";
import { getReadableTextColor, parseBrandColor } from "../../theme/brandColor";
import { logoColors, radius, sizes, spacing } from "../../theme/tokens";
import { TextField } from "../forms/TextField";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** A colour code, a sample of text on it, and a few colours to pick with one press. */
export function BrandColorField({ control }: { control: CompanyFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "brandColor" });
  const companyName = useWatch({ control, name: "name" });
  const brandColor = parseBrandColor(field.value);
  return (
    <Column gap="md">
      <TextField
        isOptional
        control={control}
        name="brandColor"
        label={t("companies.branding.color")}
        hint={t("companies.branding.colorHint")}
        placeholder={logoColors[0]}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Row wrap gap="sm" role="radiogroup" aria-label={t("companies.branding.suggestedColors")}>
        {logoColors.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t("companies.branding.suggestedColor", { position: index + 1 })}
            aria-checked={color === brandColor}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === brandColor && <Icon icon={Check} color="onPrimary" />}
          </Touchable>
        ))}
      </Row>
      {brandColor !== null && (
        <View aria-hidden style={[styles.sample, { backgroundColor: brandColor }]}>
          <Text variant="heading" style={{ color: getReadableTextColor(brandColor) }}>
            {companyName}
          </Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  sample: { padding: spacing.lg, borderRadius: radius.lg },
});
