import { createProxyServer } from "httpxy";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import path from "node:path";
import sirv from "sirv";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../../apps/mobile/dist/web");
/** The `EXPO_PUBLIC_API_URL` of `npm run export:web`. */
export const API_PREFIX = "/api";

type WebServer = { url: string; stop: () => void };

function removeApiPrefix(request: IncomingMessage): IncomingMessage {
  request.url = request.url?.slice(API_PREFIX.length);
  return request;
}

/** Serves the web export on a free port and proxies `API_PREFIX`, as a deployment's proxy does. */
export async function serveWebExport(getApiUrl: () => string): Promise<WebServer> {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist; run "npm run export:web"`);
  }
  const serveFile = sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true });
  const proxy = createProxyServer();

  const server = createServer((request, response) => {
    if (request.url?.startsWith(`${API_PREFIX}/`)) {
      proxy
        .web(removeApiPrefix(request), response, { target: getApiUrl() })
        .catch(() => response.destroy());
    } else {
      serveFile(request, response);
    }
  });
  server.on("upgrade", (request, socket: Socket) => {
    proxy
      .ws(removeApiPrefix(request), socket, { target: getApiUrl() })
      .catch(() => socket.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
