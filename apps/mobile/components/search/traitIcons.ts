import Building2 from "lucide-react-native/icons/building-2";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Layers from "lucide-react-native/icons/layers";

export const TRAIT_ICONS = {
  employer: Building2,
  school: GraduationCap,
  category: Layers,
  competency: Layers,
};
