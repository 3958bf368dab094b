import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import type { Tone } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Column } from "./Stack";

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "primary", size = 40 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const backgroundColor = tones[tone].background;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={tone} />
    </Column>
  );
}
