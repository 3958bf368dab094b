import { getCertificationStatus, sortByUrgency } from "../certificationStatus";

const now = new Date(2027, 0, 8, 23, 30);

function createCertification(expiryDate: string | null, isExpiryMissing = false) {
  return { expiryDate, isExpiryMissing };
}

describe("getCertificationStatus", () => {
  it.each([
    ["2027-01-07", "expired"],
    ["2027-01-08", "expiring"],
    ["2027-04-08", "expiring"],
    ["2027-04-09", "valid"],
    [null, "valid"],
  ])("reads the expiry date %s as %s on 8 January 2027", (expiryDate, expected) => {
    expect(getCertificationStatus(createCertification(expiryDate), now)).toBe(expected);
  });

  it.each([
    ["2027-01", "expiring"],
    ["2027", "valid"],
  ])("counts to the last day of the period %s", (expiryDate, expected) => {
    expect(getCertificationStatus(createCertification(expiryDate), now)).toBe(expected);
  });

  it("does not call a certification valid when its expiry is missing", () => {
    expect(getCertificationStatus(createCertification(null, true), now)).toBe("expiry_missing");
  });
});

describe("sortByUrgency", () => {
  it("starts with the next to expire and ends with the expired", () => {
    const expected = [
      createCertification("2027-02"),
      createCertification("2028"),
      createCertification("2030"),
      createCertification(null),
      createCertification(null, true),
      createCertification("2020"),
    ];

    expect(sortByUrgency([...expected].reverse(), now)).toEqual(expected);
  });
});
