import type { CompanyOverview } from "@crewgrid/api-client";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";

import { t } from "../../i18n";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { formatDate } from "../../utils/time";
import { CompanyLogo } from "../media/CompanyLogo";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

function describePlan({ plan, planExpiresAt }: CompanyOverview): string {
  if (planExpiresAt === null) return t("plans.freeSummary");
  const date = formatDate(planExpiresAt);
  return t(plan === "premium" ? "plans.activeSummary" : "plans.expiredSummary", { date });
}

export function CurrentPlanCard({ company }: { company: CompanyOverview }): ReactElement {
  return (
    <ThemeProvider appearance="dark">
      <Card>
        <Row gap="md">
          <CompanyLogo company={company} />
          <Column fill>
            <Text variant="caption" color="secondary">
              {company.name}
            </Text>
            <Text role="heading" aria-level={2} variant="title">
              {t(`plans.${company.plan}`)}
            </Text>
          </Column>
          {company.plan === "premium" && <Icon icon={Crown} size={28} color="accent" />}
        </Row>
        <Text color="secondary">{describePlan(company)}</Text>
      </Card>
    </ThemeProvider>
  );
}
