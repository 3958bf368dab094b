import { format } from "node:util";

// A test that expects a warning replaces this spy's implementation with its own.
const messages: string[] = [];

beforeEach(() => {
  for (const level of ["warn", "error"] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => messages.push(`console.${level}: ${format(...args)}`));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join("\n\n"));
  }
});
