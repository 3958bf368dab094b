import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import House from "lucide-react-native/icons/house";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Search from "lucide-react-native/icons/search";

export const TABS = [
  { name: "home", routeName: "index", href: "/", icon: House },
  { name: "search", routeName: "search", href: "/search", icon: Search },
  { name: "jobs", routeName: "jobs", href: "/jobs", icon: BriefcaseBusiness },
  { name: "community", routeName: "community", href: "/community", icon: MessagesSquare },
  { name: "profile", routeName: "profile", href: "/profile", icon: CircleUserRound },
] as const;
