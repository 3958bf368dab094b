import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

/** Answers one request on loopback, then closes. Returns the address. */
export async function serveFeedOnce(status: number, body = ""): Promise<string> {
  const server = createServer((_request, response) => {
    response.writeHead(status, { Connection: "close" }).end(body);
    server.close();
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/feed`;
}
