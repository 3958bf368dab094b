import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Passport } from "../../hooks/passport/usePassportQuery";
import { PAPER_NAMES, TEMPLATE_NAMES } from "../../passport/passportOptions";
import { Chip } from "../ui/Chip";
import { OptionSheet } from "../ui/OptionSheet";
import { Row } from "../ui/Stack";

/** The choice of template and paper size. */
export function FormatChips({ passport }: { passport: Passport }): ReactElement {
  const { t } = useTranslation();
  const [isPaperSheetOpen, setIsPaperSheetOpen] = useState(false);
  const { options, updateOptions } = passport;
  const paperName = t(`passport.papers.${options.paper}`);
  return (
    <Row gap="sm">
      <Row fill gap="sm" role="radiogroup" aria-label={t("passport.template")}>
        {TEMPLATE_NAMES.map((template) => (
          <Chip
            key={template}
            fill
            role="radio"
            label={t(`passport.templates.${template}`)}
            isSelected={template === options.template}
            onPress={() => updateOptions({ template })}
          />
        ))}
      </Row>
      <Chip
        label={paperName}
        accessibilityLabel={t("common.labelWithValue", {
          label: t("passport.paper"),
          value: paperName,
        })}
        trailingIcon={ChevronDown}
        onPress={() => setIsPaperSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isPaperSheetOpen}
        onClose={() => setIsPaperSheetOpen(false)}
        title={t("passport.paper")}
        options={PAPER_NAMES.map((paper) => ({
          value: paper,
          label: t(`passport.papers.${paper}`),
          description: t(`passport.paperDescriptions.${paper}`),
        }))}
        value={options.paper}
        onSelect={(paper) => updateOptions({ paper })}
      />
    </Row>
  );
}
