import { createPost } from "@crewgrid/api-client";
import { fireEvent, screen } from "@testing-library/react-native";

import * as postActions from "../components/posts/PostActions";
import { renderApp, setUpServer } from "./support";

const server = setUpServer();

it("renders one card again when one post is liked", async () => {
  const member = await server.createMember();
  const { client } = member;
  const publishPost = (text: string) =>
    createPost({ client, body: { text, category: "upstream" } });
  await publishPost("First");
  await publishPost("Second");
  const { data: newestPost } = await publishPost("Third");
  // Each card renders `PostActions` whenever it receives a different post object.
  const renderActions = jest.spyOn(postActions, "PostActions");
  await renderApp(server, { member });
  const [likeButton] = await screen.findAllByRole("button", { name: "Like, 0 likes" });
  renderActions.mockClear();

  fireEvent.press(likeButton!);

  await screen.findByRole("button", { name: "Unlike, 1 like" });
  const renderedPostIds = new Set(renderActions.mock.calls.map(([props]) => props.post.id));
  expect([...renderedPostIds]).toEqual([newestPost.id]);
});
