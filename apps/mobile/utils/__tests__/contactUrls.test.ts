import { buildMailUrl, buildPhoneUrl } from "../contactUrls";

it("keeps an address and a subject from adding fields to a mail", () => {
  expect(buildMailUrl("a?bcc=b@example.com", "E&I Technician")).toBe(
    "mailto:a%3Fbcc%3Db@example.com?subject=E%26I%20Technician",
  );
});

it.each([
  ["+44 7700 900123", "tel:+447700900123"],
  ["+44 (0)1224 496-000", "tel:+441224496000"],
  ["(713) 555-0100 ext. 12", "tel:7135550100"],
])("dials %s as %s", (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});
