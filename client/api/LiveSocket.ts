import {
  CLOSE_CODES,
  SOCKET_PATH,
  type ClientFrame,
  type ServerEvents,
  type ServerFrame,
} from "@outlend/shared/contracts/socket";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** After this long without a frame, the line is checked with a ping. */
export const QUIET_MS = 25_000;
export const ANSWER_MS = 10_000;

/** The server's frames, and what happens to the socket itself. */
export interface SocketEvents extends ServerEvents {
  connected: null;
  disconnected: { suspended: boolean };
}

export interface SocketAccess {
  currentToken(): string | undefined;
  /** Replaces the token if the server no longer takes it. */
  renewIfStale(): Promise<unknown>;
}

/** The app's one socket. Between `start` and `stop` it connects again whenever it drops. */
export class LiveSocket {
  private state: "down" | "open" | "renewing" = "down";
  private readonly listeners = new Map<keyof SocketEvents, Set<(data: never) => void>>();
  private socket: WebSocket | undefined;
  private started = false;
  private retryMs = FIRST_RETRY_MS;
  /** Whichever comes next: a retry, a ping, or giving up on an answer. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly apiUrl: string,
    private readonly access: SocketAccess,
  ) {}

  /** Stays true for the moment that it takes to replace an expired token. */
  get connected(): boolean {
    return this.state !== "down";
  }

  start(): void {
    this.started = true;
    this.connect();
  }

  stop(): void {
    this.started = false;
    this.drop();
  }

  /** For when the app comes forward or the network returns: waits for neither a retry nor a ping. */
  wake(): void {
    if (this.state === "open") this.ping();
    else if (this.started && !this.socket) this.schedule(0, () => this.reconnect());
  }

  /** Does nothing between sockets, so send again on `connected` whatever must arrive. */
  send(frame: ClientFrame): void {
    if (this.state === "open") this.socket?.send(JSON.stringify(frame));
  }

  on<Type extends keyof SocketEvents>(
    type: Type,
    listener: (data: SocketEvents[Type]) => void,
  ): () => void {
    const listeners = this.listeners.get(type) ?? new Set();
    this.listeners.set(type, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  private emit<Type extends keyof SocketEvents>(type: Type, data: SocketEvents[Type]): void {
    this.listeners.get(type)?.forEach((listener) => listener(data as never));
  }

  private connect(): void {
    const token = this.access.currentToken();
    if (!this.started || this.socket || !token) return;

    const address = `${this.apiUrl.replace(/^http/, "ws")}${SOCKET_PATH}?token=${token}`;
    const socket = new WebSocket(address);
    this.socket = socket;
    this.schedule(ANSWER_MS, () => this.drop());

    socket.onopen = () => {
      this.state = "open";
      this.retryMs = FIRST_RETRY_MS;
      this.schedule(QUIET_MS, () => this.ping());
      this.emit("connected", null);
    };
    socket.onmessage = (event) => {
      const { type, data }: ServerFrame = JSON.parse(event.data);
      this.schedule(QUIET_MS, () => this.ping());
      this.emit(type, data);
    };
    socket.onclose = ({ code }) =>
      code === CLOSE_CODES.unauthenticated ? this.renew() : this.drop(code);
    // Every error is followed by a close.
    socket.onerror = () => {};
  }

  private async reconnect(): Promise<void> {
    // A refused socket doesn't say why, so the token is checked over HTTP. If that fails too, the
    // socket's own failure schedules the next try.
    await this.access.renewIfStale().catch(() => {});
    this.connect();
  }

  private ping(): void {
    this.send({ type: "ping" });
    this.schedule(ANSWER_MS, () => this.drop());
  }

  /** Every token expires in time. That isn't an outage, so it is neither waited out nor announced. */
  private renew(): void {
    this.socket = undefined;
    this.state = "renewing";
    this.schedule(ANSWER_MS, () => this.drop());
    this.reconnect();
  }

  /** Lets go of the socket at once, as one on a dead line can take minutes to close. */
  private drop(code?: number): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    this.state = "down";
    this.emit("disconnected", { suspended: code === CLOSE_CODES.suspended });
    if (!this.started) return;

    this.schedule(this.retryMs, () => this.reconnect());
    this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
  }

  private schedule(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
