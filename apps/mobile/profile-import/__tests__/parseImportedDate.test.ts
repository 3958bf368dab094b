import { parseImportedDate } from "../parseImportedDate";

const NOW = new Date(2027, 0, 31);

it.each([
  ["Mar 2019", "2019-03"],
  ["March 2019", "2019-03"],
  ["FEB 2019", "2019-02"],
  ["Sept. 2019", "2019-09"],
  ["2019-03", "2019-03"],
  ["03/2019", "2019-03"],
  ["2019", "2019"],
  ["2,019.00", "2019"],
  ["２０１９", "2019"],
  ["Mar-19", "2019-03"],
  ["Mar-74", "1974-03"],
  ["2019-03-01", "2019-03-01"],
  ["2019-03-01T23:30:00-06:00", "2019-03-01"],
  ["Mar 1, 2019", "2019-03-01"],
  ["25/03/2019", "2019-03-25"],
  ["01/01/2019", "2019-01-01"],
])("reads %s as %s", (text, expectedDate) => {
  expect(parseImportedDate(text, NOW)).toEqual([expectedDate]);
});

it("returns both readings when day and month can swap", () => {
  expect(parseImportedDate("01/03/2019", NOW)).toEqual(["2019-03-01", "2019-01-03"]);
});

it.each(["Spring 2019", "2019-13", "2019-02-30", "43525", "19", "1850"])("rejects %s", (text) => {
  expect(parseImportedDate(text, NOW)).toEqual([]);
});
