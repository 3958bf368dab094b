import { fireEvent, render, screen } from "@testing-library/react-native";

import "../../../i18n";
import { ExpandableText } from "../ExpandableText";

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
