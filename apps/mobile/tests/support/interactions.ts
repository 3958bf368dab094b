import { fireEvent, screen, waitFor } from "@testing-library/react-native";

type Name = string | RegExp;

// A `findBy` query yields before it resolves, and `fireEvent` ignores an element that has been
// remounted in between. So these functions query again, synchronously, before they fire.

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  fireEvent.press(screen.getByRole(role, options));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl("button", name);
}

/** Waits until the field exists, then replaces its text. */
export async function fillField(label: Name, text: string): Promise<void> {
  await screen.findByLabelText(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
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
