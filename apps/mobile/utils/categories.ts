import { type Category, zCategory } from "@crewgrid/api-client";
import type { LucideIcon } from "lucide-react-native";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import ChartGantt from "lucide-react-native/icons/chart-gantt";
import Compass from "lucide-react-native/icons/compass";
import Cpu from "lucide-react-native/icons/cpu";
import Droplets from "lucide-react-native/icons/droplets";
import Factory from "lucide-react-native/icons/factory";
import Ship from "lucide-react-native/icons/ship";
import Users from "lucide-react-native/icons/users";
import Wind from "lucide-react-native/icons/wind";
import Zap from "lucide-react-native/icons/zap";

import { t } from "../i18n";
import { DerrickIcon } from "../theme/DerrickIcon";
import type { Tone } from "../theme/tokens";

export const MAX_CATEGORY_COUNT = 5;

export const CATEGORY_STYLES: Record<Category, { icon: LucideIcon; tone: Tone }> = {
  exploration: { icon: Compass, tone: "cyan" },
  drilling_and_completions: { icon: DerrickIcon, tone: "warning" },
  human_resources: { icon: Users, tone: "primary" },
  marine_and_offshore: { icon: Ship, tone: "info" },
  power_generation: { icon: Zap, tone: "warning" },
  renewable_energy: { icon: Wind, tone: "success" },
  project_management: { icon: ChartGantt, tone: "primary" },
  water_utilities: { icon: Droplets, tone: "cyan" },
  technology: { icon: Cpu, tone: "info" },
  upstream: { icon: ArrowUpFromLine, tone: "success" },
  downstream: { icon: Factory, tone: "error" },
};

export function getCategoryName(category: Category): string {
  return t(`categories.${category}.name`);
}

/** Every category, in the shape that `OptionSheet` and `FilterChip` take. */
export const CATEGORY_OPTIONS = zCategory.options.map((value) => ({
  value,
  label: getCategoryName(value),
  ...CATEGORY_STYLES[value],
}));
