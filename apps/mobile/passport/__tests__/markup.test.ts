import { renderInlineList, renderParagraphs, renderText } from "../markup";

it("isolates the direction of Arabic text", () => {
  expect(renderText("مهندس حفر")).toBe("<bdi>مهندس حفر</bdi>");
});

it("gives each line its own direction", () => {
  expect(renderParagraphs("海上钻井\n\nمهندس حفر")).toContain(
    '<p dir="auto">海上钻井</p><p dir="auto">مهندس حفر</p>',
  );
});

it("turns a line that starts with a dash into a bullet", () => {
  expect(renderParagraphs("- Led a shutdown")).toContain('class="bullet">Led a shutdown<');
});

it("keeps the sign of a negative number that starts a line", () => {
  expect(renderParagraphs("-40 °C operations")).toContain(">-40 °C operations<");
});

it("separates a list with semicolons when an item has a comma", () => {
  expect(renderInlineList(["Health, Safety", "SCADA"])).toContain("Safety</bdi>; <bdi>SCADA");
});
