import type { FeedbackKind } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import Bug from "lucide-react-native/icons/bug";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Lightbulb from "lucide-react-native/icons/lightbulb";

import type { Tone } from "../../theme/tokens";

export const FEEDBACK_STYLES: Record<FeedbackKind, { icon: LucideIcon; tone: Tone }> = {
  bug: { icon: Bug, tone: "error" },
  question: { icon: CircleQuestionMark, tone: "info" },
  request: { icon: Lightbulb, tone: "primary" },
};
