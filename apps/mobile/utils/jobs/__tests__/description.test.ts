import { splitDescription } from "../description";

it.each(["• ", "- ", " * ", "\uf0b7\t"])(
  "reads a line that begins with %j as a list item",
  (bullet) => {
    expect(splitDescription(`You will:\n${bullet}Trip pipe\n\nApply today.`)).toEqual([
      { text: "You will:", isListItem: false },
      { text: "Trip pipe", isListItem: true },
      { text: "Apply today.", isListItem: false },
    ]);
  },
);

it("keeps a minus sign and a dash inside a line as text", () => {
  const text = "-30 °C in winter - bring layers.\n\nMeals are included.";

  expect(splitDescription(text)).toEqual([{ text, isListItem: false }]);
});
