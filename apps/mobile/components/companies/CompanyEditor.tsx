import type { Company, CompanyConsole } from "@crewgrid/api-client";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCompanyForm } from "../../hooks/companies/useCompanyForm";
import { MAX_DESCRIPTION_LENGTH } from "../../utils/validation";
import { CategoryField } from "../forms/CategoryField";
import { CountryField } from "../forms/CountryField";
import { DiscardDraftButton } from "../forms/DiscardDraftButton";
import { PhotoField } from "../forms/PhotoField";
import { TextField } from "../forms/TextField";
import { UploadProgress } from "../forms/UploadProgress";
import { FormScreen } from "../layout/FormScreen";
import { Banner } from "../ui/Banner";
import { Divider } from "../ui/Divider";
import { SectionHeader } from "../ui/SectionHeader";
import { BrandColorField } from "./BrandColorField";
import { WebsiteField } from "./WebsiteField";

type CompanyEditorProps = {
  /** Undefined for a new company. */
  companyConsole?: CompanyConsole;
  onSaved: (company: Company) => void;
};

export function CompanyEditor({ companyConsole, onSaved }: CompanyEditorProps): ReactElement {
  const { t } = useTranslation();
  const company = companyConsole?.company;
  const { form, submit, isSubmitting, upload } = useCompanyForm(company, onSaved);
  const { control } = form;
  const [name, logoUrl] = useWatch({ control, name: ["name", "logoUrl"] });
  const hasVerification =
    company?.verified || companyConsole?.verificationRequest?.status === "pending";
  const hasNewIdentity = name.trim() !== company?.name || logoUrl !== company.logoUrl;

  return (
    <FormScreen
      title={t(company ? "companies.form.editTitle" : "companies.form.createTitle")}
      submitLabel={t(company ? "common.save" : "companies.form.create")}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      actions={
        <DiscardDraftButton
          form={form}
          isSubmitting={isSubmitting}
          isEdit={company !== undefined}
        />
      }
      footer={
        <>
          {hasVerification && hasNewIdentity && (
            <Banner tone="warning" message={t("companies.form.verificationWarning")} />
          )}
          <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t("companies.form.name")}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <PhotoField
        isOptional
        control={control}
        name="logoUrl"
        shape="logo"
        label={t("companies.form.logo")}
      />
      <CategoryField
        isOptional
        control={control}
        name="category"
        label={t("companies.form.category")}
      />
      <CountryField
        isOptional
        control={control}
        name="country"
        label={t("companies.form.country")}
      />
      <WebsiteField
        isOptional
        control={control}
        name="website"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("about")}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="about"
        label={t("companies.about")}
        placeholder={t("companies.form.aboutPlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      {company?.plan === "free" && (
        <Banner tone="primary" icon={Crown} message={t("companies.branding.premiumPrompt")} />
      )}
      {company?.plan === "premium" && (
        <>
          <Divider />
          <SectionHeader title={t("companies.branding.title")} />
          <PhotoField
            isOptional
            control={control}
            name="bannerUrl"
            shape="banner"
            label={t("companies.branding.banner")}
            hint={t("companies.branding.bannerHint")}
          />
          <BrandColorField control={control} />
        </>
      )}
    </FormScreen>
  );
}
