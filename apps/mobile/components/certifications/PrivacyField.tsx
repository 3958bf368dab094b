import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CertificationForm } from "../../hooks/profiles/sections/certificationSection";
import { Banner } from "../ui/Banner";
import { SwitchRow } from "../ui/SwitchRow";

type PrivacyFieldProps = { form: CertificationForm; isMedical: boolean };

export function PrivacyField({ form: { control }, isMedical }: PrivacyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "isPrivate" });
  // The server applies this default while the member has made no choice.
  const isPrivateByDefault = /medical/i.test(useWatch({ control, name: "name" }));
  const hint = t("certifications.hints.isPrivate");

  if (isMedical) {
    return <Banner icon={Lock} title={t("certifications.medical.title")} message={hint} />;
  }
  return (
    <SwitchRow
      title={t("certifications.fields.isPrivate")}
      subtitle={hint}
      value={field.value ?? isPrivateByDefault}
      onChange={field.onChange}
    />
  );
}
