import type { CompanySummary } from "@crewgrid/api-client";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { CompanyLogo } from "../media/CompanyLogo";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { VerifiedMark } from "../ui/VerifiedMark";

type CompanyRowProps = Omit<ListRowProps, "title" | "leading" | "icon" | "tone"> & {
  company: CompanySummary;
};

/** A company's logo and name. A press opens its page unless `onPress` is given. */
export function CompanyRow({ company, ...rowProps }: CompanyRowProps): ReactElement {
  return (
    <ListRow
      title={company.name}
      titleAccessory={company.verified && <VerifiedMark />}
      numberOfLines={2}
      leading={<CompanyLogo company={company} size={48} />}
      onPress={() => router.push(`/companies/${company.id}`)}
      {...rowProps}
    />
  );
}
