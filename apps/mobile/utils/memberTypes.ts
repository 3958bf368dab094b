import { zMemberType } from "@crewgrid/api-client";

import { t } from "../i18n";

export const MEMBER_TYPE_OPTIONS = zMemberType.options.map((value) => ({
  value,
  label: t(`common.memberTypes.${value}`),
}));
