export type ImageSize = { width?: number | null; height?: number | null };

/** Width over height, clamped to `bounds`. An image of unknown size counts as square. */
export function calculateAspectRatio(
  { width, height }: ImageSize,
  bounds: { min: number; max: number },
): number {
  const aspectRatio = width && height ? width / height : 1;
  return Math.min(Math.max(aspectRatio, bounds.min), bounds.max);
}
