export const pulseKeyframes = { from: { opacity: 1 }, to: { opacity: 0.55 } };

export const pulseTiming = {
  animationDuration: "900ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;
