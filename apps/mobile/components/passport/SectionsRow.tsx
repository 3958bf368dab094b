import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Passport } from "../../hooks/passport/usePassportQuery";
import { listPassportSections } from "../../passport/buildPassportContent";
import type { PassportSection } from "../../passport/PassportContent";
import type { PassportSectionName } from "../../passport/passportOptions";
import { Divider } from "../ui/Divider";
import { OptionRow } from "../ui/OptionRow";
import { SwitchRow } from "../ui/SwitchRow";
import { SheetRow } from "./SheetRow";

export function SectionsRow({ passport }: { passport: Passport }): ReactElement {
  const { t } = useTranslation();
  const { profile, options, updateOptions, content } = passport;
  const sections = listPassportSections(profile, options);
  const hasPrivateCertifications = profile.certifications.some(({ isPrivate }) => isPrivate);

  function toggleSection(name: PassportSectionName): void {
    const excludedSections = options.excludedSections.includes(name)
      ? options.excludedSections.filter((excludedName) => excludedName !== name)
      : [...options.excludedSections, name];
    updateOptions({ excludedSections });
  }

  function describeSection({ name, entries }: PassportSection): string {
    if (entries.length > 0) return t("passport.sections.entryCount", { count: entries.length });
    return name === "certifications" && hasPrivateCertifications
      ? t("passport.sections.onlyPrivate")
      : t("passport.sections.empty");
  }

  return (
    <SheetRow
      icon={ListChecks}
      title={t("passport.sections.title")}
      subtitle={t("passport.sections.summary", {
        count: content.sections.length,
        total: sections.length,
      })}
    >
      {sections.map((section) => (
        <OptionRow
          key={section.name}
          role="checkbox"
          label={section.heading}
          description={describeSection(section)}
          isSelected={content.sections.some(({ name }) => name === section.name)}
          isDisabled={section.entries.length === 0}
          onPress={() => toggleSection(section.name)}
        />
      ))}
      {hasPrivateCertifications && (
        <>
          <Divider />
          <SwitchRow
            title={t("passport.sections.private")}
            subtitle={t("passport.sections.privateHint")}
            value={options.includesPrivateCertifications}
            onChange={(isOn) => updateOptions({ includesPrivateCertifications: isOn })}
          />
        </>
      )}
    </SheetRow>
  );
}
