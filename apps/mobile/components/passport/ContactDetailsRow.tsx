import Contact from "lucide-react-native/icons/contact";
import ImageIcon from "lucide-react-native/icons/image";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Passport } from "../../hooks/passport/usePassportQuery";
import { SwitchRow } from "../ui/SwitchRow";
import { SheetRow } from "./SheetRow";

export function ContactDetailsRow({ passport }: { passport: Passport }): ReactElement {
  const { t } = useTranslation();
  const { profile, email, options, updateOptions } = passport;
  const hasPhone = options.includesPhone && Boolean(profile.phone);
  const hasPhoto = options.includesPhoto && Boolean(profile.photoUrl);

  function describeDetails(): string {
    if (options.includesEmail) {
      return t(hasPhone ? "passport.contact.emailAndPhone" : "passport.contact.emailOnly");
    }
    return t(hasPhone ? "passport.contact.phoneOnly" : "passport.contact.none");
  }

  return (
    <SheetRow
      icon={Contact}
      title={t("passport.contact.title")}
      subtitle={t(hasPhoto ? "passport.contact.withPhoto" : "passport.contact.withoutPhoto", {
        details: describeDetails(),
      })}
      link={
        profile.phone && profile.photoUrl
          ? undefined
          : {
              label: t(profile.phone ? "passport.contact.addPhoto" : "passport.contact.addPhone"),
              href: "/profile/edit",
            }
      }
    >
      <SwitchRow
        icon={Mail}
        title={t("passport.contact.email")}
        subtitle={email}
        value={options.includesEmail}
        onChange={(includesEmail) => updateOptions({ includesEmail })}
      />
      <SwitchRow
        icon={Phone}
        title={t("passport.contact.phone")}
        subtitle={profile.phone || t("passport.contact.missing")}
        value={hasPhone}
        isDisabled={!profile.phone}
        onChange={(includesPhone) => updateOptions({ includesPhone })}
      />
      <SwitchRow
        icon={ImageIcon}
        title={t("passport.contact.photo")}
        subtitle={t(profile.photoUrl ? "passport.contact.photoHint" : "passport.contact.missing")}
        value={hasPhoto}
        isDisabled={!profile.photoUrl}
        onChange={(includesPhoto) => updateOptions({ includesPhoto })}
      />
    </SheetRow>
  );
}
