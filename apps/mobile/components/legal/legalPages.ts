import type { LucideIcon } from "lucide-react-native";
import FileText from "lucide-react-native/icons/file-text";
import Handshake from "lucide-react-native/icons/handshake";
import Lock from "lucide-react-native/icons/lock";

export const LEGAL_PAGES = ["terms", "privacy", "community-rules"] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];

export const LEGAL_PAGE_ICONS: Record<LegalPage, LucideIcon> = {
  terms: FileText,
  privacy: Lock,
  "community-rules": Handshake,
};
