import { type MemberType, zMemberType } from "@crewgrid/api-client";

import { t } from "../i18n";

export const MEMBER_TYPE_OPTIONS = zMemberType.options.map((value) => ({
  value,
  label: t(`common.memberTypes.${value}`),
}));

/** True for a student or a graduate, whose education matters more than their experience. */
export function isEarlyCareer(memberType: MemberType): boolean {
  return memberType !== "professional";
}
