/** A price in whole units of its currency: "$1,990". */
export function formatPrice({ amount, currency }: { amount: number; currency: string }): string {
  return new Intl.NumberFormat("en", {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(amount);
}
