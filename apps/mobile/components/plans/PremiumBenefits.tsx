import type { CompanyPlan } from "@crewgrid/api-client";
import ListChecks from "lucide-react-native/icons/list-checks";
import Megaphone from "lucide-react-native/icons/megaphone";
import Palette from "lucide-react-native/icons/palette";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

const BENEFITS = [
  { name: "review", icon: ShieldCheck, tone: "success" },
  { name: "tracking", icon: ListChecks, tone: "primary" },
  { name: "sponsoring", icon: Megaphone, tone: "warning" },
  { name: "branding", icon: Palette, tone: "cyan" },
] as const;

export function PremiumBenefits({ plan }: { plan: CompanyPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup title={t(`plans.benefits.${plan}Title`)}>
      {BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`plans.benefits.${name}.title`)}
          subtitle={t(`plans.benefits.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
