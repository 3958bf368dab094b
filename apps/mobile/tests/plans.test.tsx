import { cancelPlanOrder, confirmPlanOrder, createCompany } from "@crewgrid/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import {
  createEmployer,
  createPremiumEmployer,
  type Employer,
  orderPremium,
} from "../../../tests/support/hiring";
import {
  expectToast,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  startServer,
} from "./support";

const QUEUE_PATH = "/moderation/plan-orders";
const SECONDS_PER_DAY = 86_400;
const server = setUpServer();

function openPlan({ admin, company }: Employer, planServer = server) {
  return renderApp(planServer, { member: admin, path: `/companies/${company.id}/plan` });
}

async function openOrderQueue() {
  const moderator = await server.createModerator();
  return renderApp(server, { member: moderator, path: QUEUE_PATH });
}

it("shows the amount and the reference of a new order as waiting for payment", async () => {
  await openPlan(await createEmployer(server));

  await pressButton("Order Premium");
  await pressControl("radio", "12 months");
  await fillField("Billing address", "Am Hafen 4, Rostock");
  await pressButton("Place order");

  expect(await screen.findByText("Waiting for payment")).toBeOnTheScreen();
  expect(await screen.findByText("$1,990")).toBeOnTheScreen();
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
  await openOrderQueue();
  await pressButton("Confirm payment from Brent Marine");
  await pressButton("Mark as paid");
  await screen.findByText("Brent Marine is on Premium");

  await openPlan(employer);

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
});

it("updates the console under the Plan screen once that has loaded a confirmed payment", async () => {
  const employer = await createEmployer(server);
  const { id } = await orderPremium(employer);
  const path = `/companies/${employer.company.id}/console`;
  await renderApp(server, { member: employer.admin, path });
  await screen.findByText("Free plan");
  await confirmPlanOrder({ client: (await server.createModerator()).client, path: { id } });

  await pressButton("View order");
  await screen.findByText(/^Active until/);
  await pressButton("Back");

  expect(await screen.findByText(/^Premium until/)).toBeOnTheScreen();
});

it("removes an order from the moderator's queue if it was cancelled after the queue loaded", async () => {
  const employer = await createEmployer(server, "Skerry Tidal");
  const { id } = await orderPremium(employer);
  await openOrderQueue();
  await pressButton("Confirm payment from Skerry Tidal");
  await cancelPlanOrder({ client: employer.admin.client, path: { id } });

  await pressButton("Mark as paid");

  await waitFor(() => expect(screen.queryByText("Skerry Tidal")).not.toBeOnTheScreen());
});

it("shows the server's refusal to a moderator who confirms their own company's order", async () => {
  const moderator = await server.createModerator();
  const body = { name: "Okafor Energy" };
  const { data: company } = await createCompany({ client: moderator.client, body });
  await orderPremium({ admin: moderator, company });
  await renderApp(server, { member: moderator, path: QUEUE_PATH });

  await pressButton("Confirm payment from Okafor Energy");
  await pressButton("Mark as paid");

  await expectToast("This is your own company, so another moderator must decide.");
});

it("offers a renewal after the plan has expired", async () => {
  const ownServer = await startServer();
  const employer = await createPremiumEmployer(ownServer);
  await ownServer.advanceClock(32 * SECONDS_PER_DAY);

  await openPlan(employer, ownServer);

  expect(await screen.findByText(/^Premium ended on/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Renew Premium" })).toBeOnTheScreen();
});
