import { type ClientFrame, type ServerFrame, zServerFrame } from "@crewgrid/api-client";

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const RESPONSE_TIMEOUT_MS = 15_000;
const BASE_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const TOKEN_REVOKED_CLOSE_CODE = 4401;

type ChatSocketOptions = {
  createWebSocket: () => WebSocket;
  onOpen: () => void;
  onClose: () => void;
  onFrame: (frame: ServerFrame) => void;
  onTokenRevoked: () => void;
};

/** The jitter spreads out the clients that one server restart has disconnected. */
export function calculateReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

function closeWebSocket(webSocket: WebSocket): void {
  // A half-open connection can take minutes to report its close, so it is detached first.
  webSocket.onmessage = null;
  webSocket.onclose = null;
  // Android ignores `close` during the handshake, and a socket left open would suppress pushes.
  webSocket.onopen = () => webSocket.close();
  webSocket.close();
}

/** A WebSocket that replaces a closed or half-open connection, from `connect` until `disconnect`. */
export class ChatSocket {
  private webSocket: WebSocket | null = null;
  private failureCount = 0;
  private isAwaitingResponse = false;
  /** The next heartbeat, response timeout or reconnection; only one is ever pending. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ChatSocketOptions) {}

  /** Connects at once, even if a reconnection is scheduled. */
  connect(): void {
    if (this.webSocket) return;
    this.webSocket = this.options.createWebSocket();
    this.webSocket.onopen = () => {
      this.scheduleHeartbeat();
      this.options.onOpen();
    };
    this.webSocket.onmessage = ({ data }) => this.receiveFrame(data);
    this.webSocket.onclose = ({ code }) => this.scheduleReconnection(code);
    this.startResponseTimeout();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.isAwaitingResponse = false;
    if (!this.webSocket) return;
    closeWebSocket(this.webSocket);
    this.webSocket = null;
    this.options.onClose();
  }

  /** Discards `frame` unless the socket is open. */
  sendFrame(frame: ClientFrame): void {
    if (!this.webSocket || this.webSocket.readyState !== this.webSocket.OPEN) return;
    this.webSocket.send(JSON.stringify(frame));
    this.startResponseTimeout();
  }

  private receiveFrame(text: string): void {
    this.failureCount = 0;
    this.scheduleHeartbeat();
    // A newer server may send frame types that this version does not know.
    const { data: frame } = zServerFrame.safeParse(JSON.parse(text));
    if (frame) this.options.onFrame(frame);
  }

  /** The server answers every frame, so a timeout means that the connection is half-open. */
  private startResponseTimeout(): void {
    if (this.isAwaitingResponse) return;
    this.isAwaitingResponse = true;
    this.setTimer(() => this.scheduleReconnection(), RESPONSE_TIMEOUT_MS);
  }

  private scheduleHeartbeat(): void {
    this.isAwaitingResponse = false;
    this.setTimer(() => this.sendFrame({ type: "ping" }), HEARTBEAT_INTERVAL_MS);
  }

  private scheduleReconnection(closeCode?: number): void {
    this.disconnect();
    this.setTimer(() => {
      // After the delay, the request with which this device revoked its own token has returned.
      if (closeCode === TOKEN_REVOKED_CLOSE_CODE) this.options.onTokenRevoked();
      this.connect();
    }, calculateReconnectDelay(this.failureCount));
    this.failureCount += 1;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
