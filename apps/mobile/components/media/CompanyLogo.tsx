import type { ReactElement } from "react";

import { selectById } from "../../theme/colors";
import { logoColors } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { InitialsImage } from "./InitialsImage";

type CompanyLogoProps = {
  company: { id: string; name: string; logoUrl?: string | null };
  size?: number;
};

export function CompanyLogo({ company, size = 44 }: CompanyLogoProps): ReactElement {
  const theme = useTheme();
  const colors = {
    foreground: theme.colors.onPrimary,
    background: selectById(logoColors, company.id),
  };
  return (
    <InitialsImage
      name={company.name}
      url={company.logoUrl}
      size={size}
      borderRadius={size / 4}
      colors={colors}
    />
  );
}
