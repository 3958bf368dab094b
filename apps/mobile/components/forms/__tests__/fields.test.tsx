import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { Text } from "react-native";

import { createProviders } from "../../../tests/support/createProviders";
import { fillField, pressButton, pressControl } from "../../../tests/support/interactions";
import { MEMBER_TYPE_OPTIONS } from "../../../utils/memberTypes";
import { ChoiceField } from "../ChoiceField";
import { DateField } from "../DateField";
import { PickerField } from "../PickerField";
import { SuggestionField } from "../SuggestionField";

type Values = { value: string | null };
type BoundProps = { control: Control<Values>; name: "value"; label: string };
type FormProps = { initialValue: string | null; children: (props: BoundProps) => ReactElement };

function Form({ initialValue, children }: FormProps) {
  const { control } = useForm<Values>({ defaultValues: { value: initialValue } });
  const value = useWatch({ control, name: "value" });
  return (
    <>
      {children({ control, name: "value", label: "Field" })}
      <Text testID="stored-value">{JSON.stringify(value)}</Text>
    </>
  );
}

async function renderField(initialValue: string | null, renderControl: FormProps["children"]) {
  render(<Form initialValue={initialValue}>{renderControl}</Form>, {
    wrapper: await createProviders(),
  });
}

const getStoredValue = () => JSON.parse(screen.getByTestId("stored-value").props.children);

describe("DateField", () => {
  const renderDateField = (initialValue: string | null) =>
    renderField(initialValue, (props) => (
      <DateField {...props} isOptional precisions={["month", "year"]} />
    ));

  async function choosePrecision(name: string) {
    await pressButton("Precision of Field");
    await pressControl("radio", name);
  }

  it("stores a picked day at the first precision", async () => {
    await renderDateField(null);

    await fillField("Field", "2019-03-17");

    expect(getStoredValue()).toBe("2019-03");
  });

  it("keeps the precision of an existing date", async () => {
    await renderDateField("2014");

    await fillField("Field", "2015-06-01");

    expect(getStoredValue()).toBe("2015");
  });

  it("restores the month after a change to year precision and back", async () => {
    await renderDateField("2019-03");

    await choosePrecision("Year");
    await choosePrecision("Month");

    expect(getStoredValue()).toBe("2019-03");
  });

  it("clears an optional date to null", async () => {
    await renderDateField("2019-03");

    await pressButton("Clear Field");

    expect(getStoredValue()).toBeNull();
  });
});

it("PickerField stores the row that the wheel rests on", async () => {
  await renderField(null, (props) => <PickerField {...props} options={MEMBER_TYPE_OPTIONS} />);

  await pressButton("Field");
  await pressButton("Done");

  expect(getStoredValue()).toBe("professional");
});

it("ChoiceField clears an optional value on a second press", async () => {
  await renderField("student", (props) => (
    <ChoiceField {...props} isOptional options={MEMBER_TYPE_OPTIONS} />
  ));

  await pressControl("radio", "Student");

  expect(getStoredValue()).toBeNull();
});

it("SuggestionField replaces the typed text with the chosen suggestion", async () => {
  await renderField("", (props) => (
    <SuggestionField {...props} suggestions={[{ label: "Brent Marine" }]} />
  ));

  await fillField("Field", "bre");
  await pressButton("Brent Marine");

  expect(getStoredValue()).toBe("Brent Marine");
});

it("SuggestionField hides suggestions that arrive after it has lost focus", async () => {
  await renderField("", (props) => <SuggestionField {...props} suggestions={[]} />);
  await fillField("Field", "bre");
  fireEvent(screen.getByLabelText("Field"), "blur");

  screen.rerender(
    <Form initialValue="">
      {(props) => <SuggestionField {...props} suggestions={[{ label: "Brent Marine" }]} />}
    </Form>,
  );

  expect(screen.queryByText("Brent Marine")).not.toBeOnTheScreen();
});
