import { COUNTRY_OPTIONS } from "../countries";
import { searchByName } from "../nameSearch";

it.each([
  ["uk", "United Kingdom"],
  ["scotland", "United Kingdom"],
  ["OMAN ", "Oman"],
  ["turkiye", "Türkiye"],
  ["norw", "Norway"],
])("searchByName ranks the country for %j first", (query, expected) => {
  expect(searchByName(COUNTRY_OPTIONS, query)[0]?.label).toBe(expected);
});
