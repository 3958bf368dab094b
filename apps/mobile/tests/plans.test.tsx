import { screen } from "@testing-library/react-native";

import {
  createEmployer,
  createPremiumEmployer,
  type Employer,
  orderPremium,
} from "../../../tests/support/hiring";
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  startServer,
} from "./support";

const SECONDS_PER_DAY = 86_400;
const server = setUpServer();

function openPlan({ admin, company }: Employer, planServer = server) {
  return renderApp(planServer, { member: admin, path: `/companies/${company.id}/plan` });
}

it("shows the amount and the reference of a new order as waiting for payment", async () => {
  await openPlan(await createEmployer(server));

  await pressButton("Order Premium");
  await pressControl("radio", "12 months");
  await fillField("Billing address", "Am Hafen 4, Rostock");
  await pressButton("Place order");

  expect(await screen.findByText("Waiting for payment")).toBeOnTheScreen();
  expect(screen.getByText("$1,990")).toBeOnTheScreen();
  expect(screen.getByText(/^CG-\d+$/)).toBeOnTheScreen();
});

it("offers a new order once the pending one is cancelled", async () => {
  const employer = await createEmployer(server);
  await orderPremium(employer);
  await openPlan(employer);

  await pressButton("Cancel order");
  await pressButton("Cancel the order");

  expect(await screen.findByRole("button", { name: "Order Premium" })).toBeOnTheScreen();
});

it("is active once a moderator confirms the payment", async () => {
  const employer = await createEmployer(server, "Brent Marine");
  await orderPremium(employer);
  await renderApp(server, {
    member: await server.createModerator(),
    path: "/moderation/plan-orders",
  });
  await pressButton("Confirm payment from Brent Marine");
  await pressButton("Mark as paid");
  await screen.findByText("Brent Marine is on Premium");

  await openPlan(employer);

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
});

it("offers a renewal after the plan has expired", async () => {
  const ownServer = await startServer();
  const employer = await createPremiumEmployer(ownServer);
  await ownServer.advanceClock(32 * SECONDS_PER_DAY);

  await openPlan(employer, ownServer);

  expect(await screen.findByText(/^Premium ended on/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Renew Premium" })).toBeOnTheScreen();
});
