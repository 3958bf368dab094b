import type { Application, ApplicationStatus } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import CircleX from "lucide-react-native/icons/circle-x";
import Eye from "lucide-react-native/icons/eye";
import Handshake from "lucide-react-native/icons/handshake";
import Send from "lucide-react-native/icons/send";
import Star from "lucide-react-native/icons/star";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/tokens";
import { Badge } from "../ui/Badge";

export type ApplicationStage = ApplicationStatus | "withdrawn";

export const STAGE_STYLES: Record<ApplicationStage, { icon: LucideIcon; tone: Tone }> = {
  submitted: { icon: Send, tone: "info" },
  reviewed: { icon: Eye, tone: "cyan" },
  shortlisted: { icon: Star, tone: "primary" },
  rejected: { icon: CircleX, tone: "error" },
  hired: { icon: Handshake, tone: "success" },
  withdrawn: { icon: Undo2, tone: "neutral" },
};

function getApplicationStage({ status, withdrawnAt }: Application): ApplicationStage {
  return withdrawnAt === null ? status : "withdrawn";
}

export function StageBadge({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const stage = getApplicationStage(application);
  return <Badge {...STAGE_STYLES[stage]} label={t(`applications.stages.${stage}`)} />;
}
