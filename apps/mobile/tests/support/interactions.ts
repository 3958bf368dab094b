import { fireEvent, screen, waitFor } from "@testing-library/react-native";

type Name = string | RegExp;

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl("button", name);
}

/** Waits until the field exists, then replaces its text. */
export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Fills in and submits the Sign in screen, which must be open or opening. */
export async function submitSignIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

/** Finds and asserts in one step, because a toast remounts when the sheet that shows it closes. */
export async function expectToast(message: Name): Promise<void> {
  await waitFor(() => expect(screen.getByText(message)).toBeOnTheScreen());
}
