import {
  calculateReconnectDelay,
  ChatSocket,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from "../ChatSocket";

class FakeWebSocket {
  readonly OPEN = 1;
  readyState = 0;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();

  completeHandshake() {
    this.readyState = this.OPEN;
    this.onopen?.();
  }

  receiveFrame(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}

function startHandshake() {
  const webSockets: FakeWebSocket[] = [];
  const callbacks = {
    onOpen: jest.fn(),
    onClose: jest.fn(),
    onFrame: jest.fn(),
    onTokenRevoked: jest.fn(),
  };
  const socket = new ChatSocket({
    ...callbacks,
    createWebSocket: () => {
      webSockets.push(new FakeWebSocket());
      return webSockets.at(-1) as unknown as WebSocket;
    },
  });
  socket.connect();
  return { socket, webSocket: webSockets[0]!, webSockets, ...callbacks };
}

function connectSocket() {
  const connection = startHandshake();
  connection.webSocket.completeHandshake();
  return connection;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("calculateReconnectDelay", () => {
  it("doubles up to 30 seconds", () => {
    jest.spyOn(Math, "random").mockReturnValue(1);

    expect([0, 1, 2, 20].map(calculateReconnectDelay)).toEqual([1_000, 2_000, 4_000, 30_000]);
  });

  it("subtracts up to half as jitter", () => {
    jest.spyOn(Math, "random").mockReturnValue(0);

    expect(calculateReconnectDelay(2)).toBe(2_000);
  });
});

describe("ChatSocket", () => {
  it("waits longer after each failed attempt", () => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    const { webSockets } = connectSocket();

    const delays = [1, 2, 3].map(() => {
      const closeTime = Date.now();
      webSockets.at(-1)?.onclose?.({ code: 1006 });
      jest.advanceTimersToNextTimer();
      return Date.now() - closeTime;
    });

    expect(delays).toEqual([1_000, 2_000, 4_000]);
  });

  it("replaces a connection that does not answer its heartbeat", () => {
    const { webSocket, webSockets } = connectSocket();

    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1_000);

    expect(webSocket.send).toHaveBeenCalledWith('{"type":"ping"}');
    expect(webSocket.close).toHaveBeenCalled();
    expect(webSockets).toHaveLength(2);
  });

  it("keeps a connection that answers its heartbeat", () => {
    const { webSocket, onClose } = connectSocket();

    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    webSocket.receiveFrame({ type: "pong" });
    jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

    expect(onClose).not.toHaveBeenCalled();
  });

  it("times out from the first unanswered frame", () => {
    const { socket, onClose } = connectSocket();

    socket.sendFrame({ type: "ping" });
    jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS - 1);
    socket.sendFrame({ type: "ping" });
    jest.advanceTimersByTime(1);

    expect(onClose).toHaveBeenCalled();
  });

  it("does not reconnect after disconnect", () => {
    const { socket, webSocket, webSockets } = connectSocket();
    webSocket.onclose?.({ code: 1006 });

    socket.disconnect();
    jest.runAllTimers();

    expect(webSockets).toHaveLength(1);
  });

  it("closes a connection whose handshake completes after disconnect", () => {
    const { socket, webSocket } = startHandshake();
    socket.disconnect();
    webSocket.close.mockClear();

    webSocket.completeHandshake();

    expect(webSocket.close).toHaveBeenCalled();
  });

  it("ignores a frame of an unknown type", () => {
    const { webSocket, onFrame } = connectSocket();

    webSocket.receiveFrame({ type: "typing" });

    expect(onFrame).not.toHaveBeenCalled();
  });
});
