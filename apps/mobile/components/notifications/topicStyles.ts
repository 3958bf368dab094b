import type { NotificationTopic } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import Award from "lucide-react-native/icons/award";
import BellRing from "lucide-react-native/icons/bell-ring";
import Briefcase from "lucide-react-native/icons/briefcase";
import Building from "lucide-react-native/icons/building";
import FileText from "lucide-react-native/icons/file-text";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessageSquare from "lucide-react-native/icons/message-square";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Shield from "lucide-react-native/icons/shield";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";

import type { Tone } from "../../theme/tokens";

export const TOPIC_STYLES: Record<NotificationTopic, { icon: LucideIcon; tone: Tone }> = {
  messages: { icon: MessageCircle, tone: "primary" },
  connections: { icon: Users, tone: "primary" },
  follows: { icon: UserPlus, tone: "primary" },
  likes: { icon: Heart, tone: "error" },
  comments: { icon: MessageSquare, tone: "info" },
  forum: { icon: MessagesSquare, tone: "cyan" },
  projects: { icon: FolderKanban, tone: "cyan" },
  applications: { icon: FileText, tone: "success" },
  job_alerts: { icon: BellRing, tone: "success" },
  followed_companies: { icon: Briefcase, tone: "success" },
  certifications: { icon: Award, tone: "warning" },
  company_admin: { icon: Building, tone: "info" },
  moderation: { icon: Shield, tone: "warning" },
};
