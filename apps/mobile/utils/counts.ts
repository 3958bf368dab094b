const UNITS = [
  { size: 1_000_000, suffix: "M" },
  { size: 1_000, suffix: "k" },
];

/** A count for a small space: "950", "1.2k", "34k", "1.5M". It never rounds up. */
export function formatCount(count: number): string {
  const unit = UNITS.find(({ size }) => count >= size);
  if (!unit) return String(count);
  const value = Math.floor((count * 10) / unit.size) / 10;
  return `${value < 10 ? value : Math.floor(value)}${unit.suffix}`;
}
