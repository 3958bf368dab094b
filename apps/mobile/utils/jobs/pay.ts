import type { JobPay } from "@crewgrid/api-client";

import { t } from "../../i18n";

const CURRENCY_SYMBOLS: Record<string, string> = { EUR: "€", GBP: "£", USD: "$" };

// A separator before three digits groups thousands; before one or two it is the decimal mark.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?(k)?$/i;

/** "€380–440", "£72–80k", "$28.50" or "NOK 14,500–16,500". */
export function formatPayRange({ minAmount, maxAmount, currency }: JobPay): string {
  const amounts = minAmount === maxAmount ? [minAmount] : [minAmount, maxAmount];
  const isInThousands = amounts.every(
    (amount) => amount >= 10_000 && amount < 1_000_000 && amount % 1_000 === 0,
  );
  const digitCount = amounts.every(Number.isInteger) ? 0 : 2;
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  const range = amounts
    .map((amount) => (isInThousands ? amount / 1_000 : amount).toLocaleString("en", options))
    .join("–");
  return `${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${range}${isInThousands ? "k" : ""}`;
}

/** "€380–440 a day". */
export function formatPayRate(pay: JobPay): string {
  return t(`jobs.pay.rates.${pay.period}`, { range: formatPayRange(pay) });
}

/** Reads "380", "€380", "28,50", "72,000", "72.000", "72 000" or "72k". Other text gives `NaN`. */
export function parsePayAmount(text: string): number {
  const match = AMOUNT_PATTERN.exec(text.replace(/[\s€£$]/g, ""));
  if (!match) return NaN;
  const [, wholePart = "", fraction = "0", thousandsSuffix] = match;
  return Number(`${wholePart.replace(/[.,]/g, "")}.${fraction}e${thousandsSuffix ? 3 : 0}`);
}
