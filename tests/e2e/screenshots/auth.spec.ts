import { requestMagicLink } from "@crewgrid/api-client";

import { waitForCode, waitForMagicLink } from "../../support/authMail";
import { createNewAccount, createUnconfirmedMember } from "../../support/newAccounts";
import { captureScreen, expect, failRequests, openApp, setOnline, test } from "../support";
import {
  choosePhotos,
  clickButton,
  fillOnboardingDetails,
  fillTextbox,
} from "../support/pageActions";

test.use({ serverOptions: {} });

test("welcome and sign-up", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("The network for")).toBeVisible();
  await captureScreen(page, "welcome", ["small", "desktop"]);

  await clickButton(page, "Create account");
  await fillTextbox(page, "Email", "eilidh@example");
  await captureScreen(page, "sign-up", ["desktop"]);

  await clickButton(page, "Create account");
  await captureScreen(page, "sign-up-invalid");
});

test("sign-in and password reset", async ({ page }) => {
  await page.goto("/sign-in");
  await fillTextbox(page, "Email", "eilidh@crewgrid.test");
  await fillTextbox(page, "Password", "north sea sunrise");
  await captureScreen(page, "sign-in", ["small"]);

  await setOnline(page, false);
  await captureScreen(page, "sign-in-offline");
  await setOnline(page, true);

  await clickButton(page, "Sign in");
  await expect(page.getByText(/do not match/)).toBeVisible();
  await captureScreen(page, "sign-in-refused");

  await failRequests(page, "/auth/login");
  await clickButton(page, "Sign in");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "sign-in-error");

  await clickButton(page, "Forgot your password?");
  await captureScreen(page, "reset-password");

  await clickButton(page, "Send code");
  await fillTextbox(page, "Code", "K7M2QX9P");
  await captureScreen(page, "reset-password-code");
});

test("sign-in link", async ({ page, server }) => {
  await page.goto("/auth/email-link");
  await fillTextbox(page, "Email", "callum@crewgrid.test");
  await captureScreen(page, "sign-in-by-email");

  await clickButton(page, "Send sign-in link");
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "sign-in-code");

  await page.goto("/auth/magic?token=expired");
  await clickButton(page, "Sign in to Crewgrid");
  await expect(page.getByText("This link no longer works")).toBeVisible();
  await captureScreen(page, "magic-link-expired");

  const { email } = await createNewAccount(server);
  await requestMagicLink({ client: server.createClient(), body: { email } });
  await page.goto(await waitForMagicLink(server, email));
  await expect(page.getByText("Finish signing in")).toBeVisible();
  await captureScreen(page, "magic-link", ["desktop"]);

  await clickButton(page, "Sign in to Crewgrid");
  await expect(page.getByText("Set a new password")).toBeVisible();
  await captureScreen(page, "magic-link-new-password");
});

test("address confirmation", async ({ page, server }) => {
  const member = await createUnconfirmedMember(server, "noor@crewgrid.test");
  await openApp(page, member, "/confirm-email");
  await expect(page.getByText("Confirm your email")).toBeVisible();
  await captureScreen(page, "confirm-email");

  await clickButton(page, "I already have a code");
  await fillTextbox(page, "Code", await waitForCode(server, member.email, "confirmEmail"));
  await clickButton(page, "Confirm email");
  await expect(page.getByText("Your email is confirmed")).toBeVisible();
  await captureScreen(page, "confirm-email-done");
});

test("onboarding", async ({ page, server }) => {
  await openApp(page, await createNewAccount(server, "eilidh@example.com"));
  await clickButton(page, "Continue");
  await captureScreen(page, "onboarding-invalid");

  await clickButton(page, "Country");
  await captureScreen(page, "onboarding-country", ["desktop"]);

  await clickButton(page, "Close");
  await fillOnboardingDetails(page);
  await captureScreen(page, "onboarding-details");

  await clickButton(page, "Continue");
  for (const name of ["Drilling and completions", "Marine and offshore", "Renewable energy"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await captureScreen(page, "onboarding-categories", ["small", "desktop"]);

  await clickButton(page, "Continue with 3");
  await captureScreen(page, "onboarding-photo");

  await choosePhotos(page, "Add a photo");
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await captureScreen(page, "onboarding-photo-chosen");
});
