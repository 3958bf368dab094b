import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import "../../../i18n";
import { ExpandableText } from "../ExpandableText";
import { LinkedText } from "../LinkedText";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

describe("LinkedText", () => {
  it.each([
    ["See https://example.com/report.", "https://example.com/report"],
    ["Apply (www.example.com/jobs) today", "https://www.example.com/jobs"],
  ])("opens the address in %j without its punctuation", (text, expectedUrl) => {
    render(<LinkedText text={text} />);

    fireEvent.press(screen.getByRole("link"));

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it.each(["I hold an M.Sc in geology", "javascript://example.com", "file:///report.pdf"])(
    "leaves %j as plain text",
    (text) => {
      render(<LinkedText text={text} />);

      expect(screen.queryByRole("link")).not.toBeOnTheScreen();
    },
  );
});

describe("ExpandableText", () => {
  function renderExpandedText() {
    render(<ExpandableText text="Three things I would do again" maxLength={12} />);
    fireEvent.press(screen.getByText("more"));
  }

  it("shows the rest on a press", () => {
    renderExpandedText();

    expect(screen.getByText("Three things I would do again")).toBeOnTheScreen();
  });

  it("collapses again when a recycled cell gives it another text", () => {
    renderExpandedText();

    screen.rerender(<ExpandableText text="And one that I would not" maxLength={12} />);

    expect(screen.getByText("And one that… more")).toBeOnTheScreen();
  });
});
