import type { PlanOrder } from "@crewgrid/api-client";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatPrice } from "../../utils/prices";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { LabelledValue } from "../ui/LabelledValue";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function OrderDetails({ order }: { order: PlanOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        <Text variant="title">{formatPrice(order)}</Text>
        <Badge tone="primary" label={t("plans.order.months", { count: order.termMonths })} />
      </Row>
      <LabelledValue label={t("plans.order.reference")} value={order.reference} />
      <LabelledValue
        label={t("plans.order.billedTo")}
        value={`${order.billingName}\n${order.billingAddress}`}
      />
      <Row gap="sm">
        <Icon icon={Mail} size={16} color="secondary" />
        <Column fill>
          <Text selectable variant="caption" color="secondary">
            {order.billingEmail}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}
