import { createEmailAddress, waitForMagicLink } from "../support/authMail";
import { createNewAccount } from "../support/newAccounts";
import { expect, openApp, test } from "./support";
import {
  choosePhotos,
  clickButton,
  fillOnboardingDetails,
  fillTextbox,
} from "./support/pageActions";

test.use({ serverOptions: {} });

test("a new member signs up, posts a photo and finds it after a reload", async ({ page }) => {
  await page.goto("/");
  await clickButton(page, "Create account");
  await fillTextbox(page, "Email", createEmailAddress());
  await fillTextbox(page, "Password", "north sea sunrise");
  await page.keyboard.press("Enter");

  await fillOnboardingDetails(page);
  await clickButton(page, "Continue");
  await page.getByRole("checkbox", { name: "Marine and offshore" }).click();
  await page.getByRole("checkbox", { name: "Renewable energy" }).click();
  await clickButton(page, "Continue with 2");
  await clickButton(page, "Finish");
  await expect(page.getByRole("button", { name: "Find people" })).toBeVisible();

  await clickButton(page, "New post");
  await fillTextbox(page, "Post text", "First day on the wind farm.");
  await choosePhotos(page, "Add photos");
  await clickButton(page, "Post");
  await expect(page.getByText("Your post is live")).toBeVisible();
  await page.reload();

  await expect(page.getByText("First day on the wind farm.")).toBeVisible();
  await clickButton(page, "Photo 1 of 1");
  await expect(
    page.getByRole("dialog").getByRole("img", { name: "Photo 1 of 1" }).last(),
  ).toHaveJSProperty("naturalWidth", 1600);
});

test("a mailed link signs a member in", async ({ page, server }) => {
  const { email } = await server.createMember();
  await page.goto("/");
  await clickButton(page, "Email me a sign-in link");
  await fillTextbox(page, "Email", email);
  await clickButton(page, "Send sign-in link");

  await page.goto(await waitForMagicLink(server, email));
  await clickButton(page, "Sign in to Crewgrid");

  await expect(page.getByRole("tab", { name: "Network" })).toBeVisible();
});

test("a form scrolls to a missing choice below the fold", async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 340 });
  await openApp(page, await createNewAccount(server));
  await fillTextbox(page, "Headline", "Roustabout");
  await fillTextbox(page, "Full name", "Owen Bevan");

  await clickButton(page, "Continue");

  await expect(page.getByRole("alert").getByText("Choose a country.")).toBeInViewport();
});
