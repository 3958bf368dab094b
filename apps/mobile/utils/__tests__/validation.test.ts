import {
  categorySchema,
  codeSchema,
  emailSchema,
  createOptionalIntegerSchema,
  createRequiredTextSchema,
} from "../validation";

describe("createRequiredTextSchema", () => {
  it("refuses text that is only whitespace", () => {
    expect(createRequiredTextSchema(10).safeParse(" \n").success).toBe(false);
  });

  it("measures length in code points", () => {
    expect(createRequiredTextSchema(2).safeParse("𠮷𠮷").success).toBe(true);
  });

  it("names the limit in its message", () => {
    const { error } = createRequiredTextSchema(3_000).safeParse("a".repeat(3_001));
    expect(error?.issues[0]?.message).toBe("Use at most 3,000 characters.");
  });
});

describe("createOptionalIntegerSchema", () => {
  const schema = createOptionalIntegerSchema(1, 100_000);

  it.each([
    ["", null],
    [" 40 ", 40],
    ["72,000", 72_000],
    ["72 000", 72_000],
  ])("reads %j as %j", (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(["7,5", "72.000", "-1", "0", "100001", "ten"])("refuses %j", (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

it("emailSchema trims the space that a keyboard adds", () => {
  expect(emailSchema.parse("eilidh@example.com ")).toBe("eilidh@example.com");
});

it("codeSchema ignores case, spaces and hyphens", () => {
  expect(codeSchema.parse(" ab3d-ef 7h")).toBe("AB3DEF7H");
});

it("a required choice asks for a value while it is null", () => {
  expect(categorySchema.safeParse(null).error?.issues[0]?.message).toBe("Choose a category.");
});
