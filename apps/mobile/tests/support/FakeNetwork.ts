import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import type { WebSocket as NodeWebSocket } from "ws";

import type { PlatformServices } from "../../platform/PlatformServices";
import { nodeRuntime, sendHttpRequest } from "./nodeRuntime";

/** A method and a path without its query string, such as `POST /posts`. */
type Route = string;

function formatRoute({ method = "", url = "" }: InternalAxiosRequestConfig): Route {
  return `${method.toUpperCase()} ${new URL(url).pathname}`;
}

/** The link between the app and the real server, which a test can cut or disturb. */
export class FakeNetwork {
  /** Every request that the app has sent, in order. */
  readonly requests: Route[] = [];
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly sockets: NodeWebSocket[] = [];
  private readonly adaptersByRoute = new Map<Route, AxiosAdapter>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.dropSockets();
    }
    this.listeners.forEach((listener) => listener(isOnline));
  }

  dropSockets(): void {
    this.sockets.splice(0).forEach((socket) => socket.terminate());
  }

  /** Answers `route` with `status`, without reaching the server, until the result is called. */
  failRequests(route: Route, status = 503): () => void {
    return this.replaceAdapter(route, async (config) => {
      const response = { status, config, headers: {}, data: "" } as AxiosResponse;
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    });
  }

  /** The server handles `route`, but the app sees a timeout, until the result is called. */
  loseResponses(route: Route): () => void {
    return this.replaceAdapter(route, async (config) => {
      await sendHttpRequest(config);
      throw new AxiosError("Timeout", AxiosError.ETIMEDOUT, config);
    });
  }

  /** The server handles `route`, but its responses wait until the result is called. */
  holdResponses(route: Route): () => void {
    let releaseResponses: () => void;
    const release = new Promise<void>((resolve) => (releaseResponses = resolve));
    const restoreAdapter = this.replaceAdapter(route, (config) =>
      sendHttpRequest(config).finally(() => release),
    );
    return () => {
      restoreAdapter();
      releaseResponses();
    };
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isOnline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    const route = formatRoute(config);
    this.requests.push(route);
    return (this.adaptersByRoute.get(route) ?? sendHttpRequest)(config);
  };

  readonly createWebSocket: PlatformServices["createWebSocket"] = (url) => {
    const socket: NodeWebSocket = new (nodeRuntime.require("ws").WebSocket)(url);
    // Unlike a phone's WebSocket, `ws` throws if an error event has no listener.
    socket.on("error", () => {});
    this.sockets.push(socket);
    if (!this.isOnline) {
      this.dropSockets();
    }
    return socket as unknown as WebSocket;
  };

  readonly subscribeToConnectivity: PlatformServices["subscribeToConnectivity"] = (listener) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  private replaceAdapter(route: Route, adapter: AxiosAdapter): () => void {
    this.adaptersByRoute.set(route, adapter);
    return () => void this.adaptersByRoute.delete(route);
  }
}
