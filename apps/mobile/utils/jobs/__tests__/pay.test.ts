import { formatPayRate, parsePayAmount } from "../pay";

it.each([
  [380, 440, "EUR", "day", "€380–440 a day"],
  [520, 520, "EUR", "day", "€520 a day"],
  [72_000, 80_000, "GBP", "year", "£72–80k a year"],
  [28.5, 32, "USD", "hour", "$28.50–32.00 an hour"],
  [14_500, 16_000, "AED", "month", "AED 14,500–16,000 a month"],
  [980_000, 1_150_000, "NOK", "year", "NOK 980,000–1,150,000 a year"],
] as const)(
  "formats %d to %d %s a %s as %s",
  (minAmount, maxAmount, currency, period, expected) => {
    expect(formatPayRate({ minAmount, maxAmount, currency, period })).toBe(expected);
  },
);

it.each([
  ["380", 380],
  ["€ 380", 380],
  ["28.50", 28.5],
  ["28,5", 28.5],
  ["72,000", 72_000],
  ["72.000", 72_000],
  ["72\u00a0000", 72_000],
  ["1.250,75", 1_250.75],
  ["64.1K", 64_100],
])("reads the amount %s as %d", (text, expected) => {
  expect(parsePayAmount(text)).toBe(expected);
});

it.each(["competitive", "380-440", "-5", "1e5", "1,2,3", "0.125"])(
  "refuses the amount %s",
  (text) => {
    expect(parsePayAmount(text)).toBeNaN();
  },
);
