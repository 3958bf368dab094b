import { countCodePoints, getInitials, truncateText } from "../text";

describe("countCodePoints", () => {
  it("counts a surrogate pair as one", () => {
    expect(countCodePoints("𠮷野")).toBe(2);
  });

  it("counts CRLF as one", () => {
    expect(countCodePoints("a\r\nb")).toBe(3);
  });
});

describe("truncateText", () => {
  it("leaves text within the limit unchanged", () => {
    expect(truncateText("Back on shift", 13)).toBe("Back on shift");
  });

  it("cuts before a web address that crosses the limit", () => {
    expect(truncateText("Read https://example.com/report", 20)).toBe("Read");
  });

  it("cuts text without spaces between code points", () => {
    expect(truncateText("𠮷𠮷𠮷", 2)).toBe("𠮷𠮷");
  });

  it("keeps at most five lines", () => {
    expect(truncateText("1\n2\n3\n4\n5\n6", 200)).toBe("1\n2\n3\n4\n5");
  });
});

it.each([
  ["Noor Al-Sayed", "NA"],
  ["  maria de la cruz ", "MC"],
  ["Øystein", "Ø"],
  ["", ""],
])("getInitials turns %j into %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
