import List from "lucide-react-native/icons/list";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { useCatalogueQuery } from "../../hooks/certifications/useCatalogueQuery";
import { useExpiryPrefill } from "../../hooks/certifications/useExpiryPrefill";
import type { CertificationForm } from "../../hooks/profiles/sections/certificationSection";
import { t } from "../../i18n";
import { findCatalogueEntry, toCatalogueOption } from "../../utils/certificationCatalogue";
import { searchByName } from "../../utils/nameSearch";
import { DateField } from "../forms/DateField";
import { SuggestionField } from "../forms/SuggestionField";
import { TextField } from "../forms/TextField";
import { IconButton } from "../ui/IconButton";
import { CataloguePicker } from "./CataloguePicker";
import { PrivacyField } from "./PrivacyField";

const DATE_PRECISIONS = ["day", "month", "year"] as const;

function describeValidity(validityMonths: number | null | undefined): string {
  if (!validityMonths) return t("certifications.hints.reminders");
  return validityMonths % 12 === 0
    ? t("certifications.hints.validYears", { count: validityMonths / 12 })
    : t("certifications.hints.validMonths", { count: validityMonths });
}

export function CertificationFields({ form }: { form: CertificationForm }): ReactElement {
  const { control, setValue } = form;
  const { data: catalogue = [] } = useCatalogueQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [name, issuer] = useWatch({ control, name: ["name", "issuer"] });
  const catalogueEntry = findCatalogueEntry(catalogue, name);
  const isPicked = catalogueEntry?.name === name && issuer !== "";
  useExpiryPrefill(form, catalogueEntry?.validityMonths);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function fillFromCatalogue(entryName: string, entryIssuer: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("name", entryName, options);
    setValue("issuer", entryIssuer, options);
  }

  return (
    <>
      <SuggestionField
        control={control}
        name="name"
        label={t("certifications.fields.name")}
        placeholder={t("certifications.fields.namePlaceholder")}
        suggestions={isPicked ? [] : searchByName(catalogue.map(toCatalogueOption), name)}
        onSelectSuggestion={({ label, description }) => fillFromCatalogue(label, description)}
        trailing={
          <IconButton
            icon={List}
            iconSize={20}
            color="primary"
            label={t("certifications.picker.open")}
            onPress={openPicker}
          />
        }
      />
      <TextField
        control={control}
        name="issuer"
        label={t("certifications.fields.issuer")}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="issueDate"
        label={t("certifications.fields.issueDate")}
        precisions={DATE_PRECISIONS}
      />
      <DateField
        isOptional
        control={control}
        name="expiryDate"
        label={t("certifications.fields.expiryDate")}
        hint={describeValidity(catalogueEntry?.validityMonths)}
        precisions={DATE_PRECISIONS}
      />
      <PrivacyField form={form} isMedical={catalogueEntry?.isMedical ?? false} />
      <CataloguePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(entry) => fillFromCatalogue(entry.name, entry.issuer)}
      />
    </>
  );
}
