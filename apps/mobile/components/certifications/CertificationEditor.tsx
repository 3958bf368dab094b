import type { CatalogueCertification } from "@crewgrid/api-client";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogueQuery } from "../../hooks/certifications/useCatalogueQuery";
import { certificationSection } from "../../hooks/profiles/sections/certificationSection";
import { QueryScreen } from "../layout/QueryScreen";
import { type EditorProps, SectionEditor } from "../profiles/editors/SectionEditor";
import { CertificationFields } from "./CertificationFields";

/** The `catalogueId` route parameter prefills a new certification. */
export function CertificationEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { catalogueId } = useLocalSearchParams<{ catalogueId?: string }>();
  const catalogueQuery = useCatalogueQuery();

  function renderEditor(catalogueEntry?: CatalogueCertification): ReactElement {
    return (
      <SectionEditor
        {...props}
        section={certificationSection}
        fields={CertificationFields}
        prefill={catalogueEntry && { name: catalogueEntry.name, issuer: catalogueEntry.issuer }}
      />
    );
  }

  if (!catalogueId) return renderEditor();
  return (
    <QueryScreen title={t("profiles.sections.certifications.add")} query={catalogueQuery}>
      {(catalogue) => renderEditor(catalogue.find(({ id }) => id === catalogueId))}
    </QueryScreen>
  );
}
