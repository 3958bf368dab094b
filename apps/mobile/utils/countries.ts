import english from "i18n-iso-countries/langs/en.json";

/** Everyday names for the countries whose first ISO 3166 name is a formal one. */
const COMMON_NAMES: Record<string, string> = {
  BN: "Brunei",
  CI: "Côte d’Ivoire",
  CN: "China",
  FM: "Micronesia",
  GM: "Gambia",
  IR: "Iran",
  LA: "Laos",
  MD: "Moldova",
  MK: "North Macedonia",
  PS: "Palestine",
  RU: "Russia",
  SY: "Syria",
  TW: "Taiwan",
  TZ: "Tanzania",
  US: "United States",
  VA: "Vatican City",
  VG: "British Virgin Islands",
  VI: "US Virgin Islands",
};

const EXTRA_KEYWORDS: Record<string, string[]> = {
  GB: ["England", "Scotland", "Wales", "Northern Ireland"],
  NL: ["Holland"],
  SA: ["KSA"],
};

/** Every country by name, in the shape that `OptionSheet` and `FilterChip` take. */
export const COUNTRY_OPTIONS = Object.entries(english.countries)
  .map(([code, isoNames]) => {
    const keywords = [isoNames, EXTRA_KEYWORDS[code] ?? []].flat();
    return { value: code, label: COMMON_NAMES[code] ?? keywords[0] ?? code, keywords };
  })
  .sort((first, second) => first.label.localeCompare(second.label));

const namesByCode = new Map(COUNTRY_OPTIONS.map(({ value, label }) => [value, label]));

export function getCountryName(countryCode: string): string {
  return namesByCode.get(countryCode) ?? countryCode;
}

/** "Aberdeen, United Kingdom", or whichever part is present. */
export function formatLocation(city?: string | null, countryCode?: string | null): string {
  return [city, countryCode && getCountryName(countryCode)].filter(Boolean).join(", ");
}
