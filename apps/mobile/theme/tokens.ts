export type Tone = "neutral" | "primary" | "cyan" | "success" | "warning" | "error" | "info";

export type ToneColors = { foreground: string; background: string };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 12, xl: 20, pill: 999 } as const;

export const opacity = { hovered: 0.92, pressed: 0.6, disabled: 0.5 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  smallControl: 36,
  progressBar: 6,
  header: 52,
  sidebar: 240,
  narrowColumn: 420,
  column: 640,
  narrowWindow: 360,
  wideWindow: 1024,
} as const;

const sharedColors = {
  primary: "#7C3AED",
  onPrimary: "#FFFFFF",
  danger: "#B91C1C",
  accent: "#F59E0B",
  onAccent: "#0F172A",
  navigation: "#0F172A",
  navigationInactive: "#9CA3AF",
  matchHeld: "#10B981",
  matchExpiring: "#F59E0B",
  /** Paper and ink stay the same in both schemes: printed pages and QR codes. */
  paper: "#FFFFFF",
  ink: "#111827",
  imageBackdrop: "#000000",
  scrim: "rgba(2, 6, 23, 0.6)",
  shadow: "rgba(2, 6, 23, 0.24)",
};

const lightColors = {
  ...sharedColors,
  page: "#F3F4F6",
  card: "#FFFFFF",
  toast: "#FFFFFF",
  field: "#F3F4F6",
  border: "#E5E7EB",
  borderStrong: "#D1D5DB",
  text: "#111827",
  textSecondary: "#4B5563",
  like: "#E11D48",
};

export type Theme = {
  scheme: "light" | "dark";
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
};

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  tones: {
    neutral: { foreground: "#4B5563", background: "#F3F4F6" },
    primary: { foreground: "#6D28D9", background: "#EDE9FE" },
    cyan: { foreground: "#155E75", background: "#CFFAFE" },
    success: { foreground: "#047857", background: "#D1FAE5" },
    warning: { foreground: "#92400E", background: "#FEF3C7" },
    error: { foreground: "#B91C1C", background: "#FEE2E2" },
    info: { foreground: "#1D4ED8", background: "#DBEAFE" },
  },
  spacing,
  radius,
  sizes,
};

export const darkTheme: Theme = {
  scheme: "dark",
  colors: {
    ...sharedColors,
    page: "#0F172A",
    card: "#1E293B",
    toast: "#334155",
    field: "#334155",
    border: "#334155",
    borderStrong: "#475569",
    text: "#F9FAFB",
    textSecondary: "#B4BCC8",
    like: "#FB7185",
  },
  tones: {
    neutral: { foreground: "#B4BCC8", background: "#334155" },
    primary: { foreground: "#C4B5FD", background: "#2E2560" },
    cyan: { foreground: "#67E8F9", background: "#123C4B" },
    success: { foreground: "#34D399", background: "#0F3B36" },
    warning: { foreground: "#FBBF24", background: "#42300F" },
    error: { foreground: "#FCA5A5", background: "#4A1D24" },
    info: { foreground: "#93C5FD", background: "#1B3260" },
  },
  spacing,
  radius,
  sizes,
};

/** Fills behind the white initials of a company that has no logo. */
export const logoColors = [
  "#0E7490",
  "#1E3A8A",
  "#B45309",
  "#047857",
  "#6D28D9",
  "#9F1239",
] as const;

export const illustrationColors = { sky: "#5B21B6", sun: "#FDE68A" } as const;
