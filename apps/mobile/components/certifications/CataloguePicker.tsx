import type { CatalogueCertification } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogueQuery } from "../../hooks/certifications/useCatalogueQuery";
import { toCatalogueOption } from "../../utils/certificationCatalogue";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { QueryFallback } from "../states/QueryFallback";
import { OptionSheet } from "../ui/OptionSheet";
import { Sheet, type SheetProps } from "../ui/Sheet";

type CataloguePickerProps = Pick<SheetProps, "isOpen" | "onClose"> & {
  onSelect: (entry: CatalogueCertification) => void;
  excludedIds?: readonly string[];
};

/** A sheet that finds a catalogue certification by its name, an alias or its issuer. */
export function CataloguePicker({
  isOpen,
  onClose,
  onSelect,
  excludedIds = [],
}: CataloguePickerProps): ReactElement {
  const { t } = useTranslation();
  const catalogueQuery = useCatalogueQuery();
  const sheetProps = { isOpen, onClose, title: t("certifications.picker.title") };

  if (!catalogueQuery.data) {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback
          isCompact
          query={catalogueQuery}
          skeleton={<RowsSkeleton leading="square" />}
        />
      </Sheet>
    );
  }

  const entries = catalogueQuery.data.filter(({ id }) => !excludedIds.includes(id));

  function selectEntry(selectedId: string): void {
    const entry = entries.find(({ id }) => id === selectedId);
    if (entry) onSelect(entry);
  }

  return (
    <OptionSheet {...sheetProps} options={entries.map(toCatalogueOption)} onSelect={selectEntry} />
  );
}
