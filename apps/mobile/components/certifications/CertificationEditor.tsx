import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogueQuery } from "../../hooks/certifications/useCatalogueQuery";
import { certificationSection } from "../../hooks/profiles/sections/certificationSection";
import { EditorFallback } from "../profiles/editors/EditorFallback";
import { type EditorProps, SectionEditor } from "../profiles/editors/SectionEditor";
import { CertificationFields } from "./CertificationFields";

/** The `catalogueId` route parameter prefills a new certification. */
export function CertificationEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { catalogueId } = useLocalSearchParams<{ catalogueId?: string }>();
  const catalogueQuery = useCatalogueQuery();

  if (catalogueId && !catalogueQuery.data) {
    return (
      <EditorFallback title={t("profiles.sections.certifications.add")} query={catalogueQuery} />
    );
  }
  const entry = catalogueQuery.data?.find(({ id }) => id === catalogueId);
  return (
    <SectionEditor
      {...props}
      section={certificationSection}
      fields={CertificationFields}
      prefill={entry && { name: entry.name, issuer: entry.issuer }}
    />
  );
}
