export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
  /** Shows all of a long screen, which scrolls inside the window. */
  tall: { width: 390, height: 2000 },
};

export type ViewportName = keyof typeof VIEWPORTS;
