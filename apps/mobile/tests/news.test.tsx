import { listNewsItems, listNewsSources } from "@crewgrid/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, RefreshControl } from "react-native";

import { serveFeedOnce } from "../../../tests/support/serveFeed";
import {
  FakeDevice,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
  startServer,
} from "./support";

const UNAVAILABLE_MESSAGE = "News unavailable, pull to retry.";
const HEADLINE = "R&D budget doubles";
const ARTICLE_URL = "https://news.example/r%26d?section=oil%20gas&page=1";
const FEED = `<rss version="2.0"><channel><title>Energy Wire</title><item>
  <title><![CDATA[${HEADLINE}]]></title><link><![CDATA[${ARTICLE_URL}]]></link>
  <pubDate>${new Date(Date.now() - 3 * 3_600_000).toUTCString()}</pubDate>
</item></channel></rss>`;

async function openNews(device = new FakeDevice()) {
  const server = await startServer({ newsFeedUrl: await serveFeedOnce(200, FEED) });
  const member = await server.createMember();
  await waitFor(async () =>
    expect((await listNewsItems({ client: member.client })).data).toHaveLength(1),
  );
  return renderApp(server, { member, device, path: "/?tab=news" });
}

it("shows a retry message when the news source fails and nothing is cached", async () => {
  const server = await startServer({ newsFeedUrl: await serveFeedOnce(500) });
  const member = await server.createMember();
  await waitFor(() => expect(listNewsItems({ client: member.client })).rejects.toThrow("503"));
  await renderApp(server, { member });

  await pressControl("tab", "Industry news");

  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

it("loads the news on a pull after a failure", async () => {
  const device = new FakeDevice();
  const restoreNetwork = device.network.failRequests("GET /news");
  await openNews(device);
  await screen.findByText(UNAVAILABLE_MESSAGE);

  restoreNetwork();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it("shows the cached items when the request fails", async () => {
  const { device } = await openNews();
  await screen.findByText(HEADLINE);
  await pressControl("tab", "Network");
  await screen.findByRole("button", { name: "Find people" });

  device.network.failRequests("GET /news");
  await pressControl("tab", "Industry news");
  await screen.findByText("Couldn’t refresh. Showing what was saved.");

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it("shows an item's source, age and title", async () => {
  await openNews();

  expect(await screen.findByRole("link", { name: /R&D/ })).toHaveTextContent(
    /Energy Wire· 3hR&D budget doubles$/,
  );
});

it("opens an item in the browser", async () => {
  await openNews();

  await pressButton("Open in browser");

  expect(Linking.openURL).toHaveBeenLastCalledWith(ARTICLE_URL);
});

it("starts a post with an item's title and exact link", async () => {
  await openNews();

  await pressButton("Share in a post");

  expect(await screen.findByLabelText("Post text")).toHaveDisplayValue(
    `${HEADLINE}\n${ARTICLE_URL}`,
  );
});

describe("with several sources", () => {
  const server = setUpServer({ isDemo: true });

  it("filters the saved items by source while offline", async () => {
    const member = await server.createMember();
    await waitFor(async () =>
      expect((await listNewsSources({ client: member.client })).data).toHaveLength(3),
    );
    const { device } = await renderApp(server, { member, path: "/?tab=news" });
    await screen.findAllByRole("link", { name: /Offshore Dispatch/ });
    await screen.findByRole("radio", { name: "All sources" });
    device.network.setOnline(false);

    await pressControl("radio", "Wellsite Weekly");

    await waitFor(() =>
      expect(screen.queryAllByRole("link", { name: /Offshore Dispatch/ })).toHaveLength(0),
    );
    expect(screen.getAllByRole("link", { name: /Wellsite Weekly/ })).toHaveLength(5);
  });
});
