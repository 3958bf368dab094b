import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { LinkedText } from "../LinkedText";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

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
