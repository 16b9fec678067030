import { CLOSE_CODES, type ServerFrame } from "@outlend/shared/contracts/socket";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { WebSocket } from "ws";
import type { Context } from "../context";
import { readAccessToken } from "../models/auth/accessTokens";
import { identifyStudent, requireActive } from "../models/auth/identifyStudent";
import { Refusal } from "../refusal";
import { toRefusal } from "../toRefusal";
import { errorFrame, handleFrame, readFrame } from "./frames";

export const FRAMES_PER_MINUTE = 240;
/** A phone that has stopped reading is cut off at this much, and catches up when it is back. */
const MAX_UNSENT_BYTES = 1_000_000;
/** The protocol's code for "try again later". */
const TRY_AGAIN = 1013;

/** One phone's socket. Frames are handled in the order received, and sent in the order given. */
export class Connection {
  private incoming = Promise.resolve();
  private outgoing = Promise.resolve();
  private answeredPing = true;
  private minuteEndsAt = 0;
  private framesThisMinute = 0;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
    private readonly token: string,
  ) {
    const now = context.clock.now();
    const expiresAt = readAccessToken(context, token)?.expiresAt ?? now;
    const expiry = setTimeout(
      () => socket.close(CLOSE_CODES.unauthenticated),
      expiresAt.getTime() - now.getTime(),
    );
    socket.on("close", () => clearTimeout(expiry));
    socket.on("pong", () => (this.answeredPing = true));
    socket.on("message", (bytes) => this.receive(readFrame(bytes.toString())));
    // ws closes the socket itself, for an oversized frame say. Unheard, this would end the process.
    socket.on("error", (err) => context.logger.debug({ err }, "A socket broke the protocol"));
  }

  /** A frame that is still loading keeps its place in the order. */
  send(frame: ServerFrame | Promise<ServerFrame>): void {
    this.outgoing = Promise.all([frame, this.outgoing]).then(
      ([ready]) => {
        if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
        else this.socket.send(JSON.stringify(ready));
      },
      (error) => this.closeFor(toRefusal(error, this.context.logger)),
    );
  }

  /** Closes the socket if its sign-in has ended or its user is suspended. */
  async checkAccess(): Promise<void> {
    try {
      requireActive(await identifyStudent(this.context, this.token));
    } catch (error) {
      this.closeFor(toRefusal(error as Error, this.context.logger));
    }
  }

  /** Drops the socket if the last call's ping went unanswered. */
  checkPulse(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  /** The phone connects again, and fetches whatever it missed. */
  askToReconnect(): void {
    this.socket.close(TRY_AGAIN);
  }

  /** Closes at once, and finishes the frames in hand. */
  async end(): Promise<void> {
    this.askToReconnect();
    await this.incoming;
    await this.outgoing;
    this.socket.terminate();
  }

  private receive(frame: unknown): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.countFrame() > FRAMES_PER_MINUTE) {
      const message = "You're sending very fast. Try again in a minute.";
      return this.send(errorFrame(new Refusal("too_many_requests", message), frame));
    }
    this.incoming = this.incoming.then(() => this.answer(frame));
  }

  private countFrame(): number {
    const now = this.context.clock.now().getTime();
    if (now >= this.minuteEndsAt) {
      this.minuteEndsAt = now + MINUTE_MS;
      this.framesThisMinute = 0;
    }
    return ++this.framesThisMinute;
  }

  private async answer(frame: unknown): Promise<void> {
    try {
      const reply = await handleFrame(this.context, this.token, frame);
      if (reply) this.send(reply);
    } catch (error) {
      const refusal = toRefusal(error as Error, this.context.logger);
      if (refusal.code in CLOSE_CODES) this.closeFor(refusal);
      else this.send(errorFrame(refusal, frame));
    }
  }

  private closeFor({ code }: Refusal): void {
    if (code === "unauthenticated" || code === "suspended") this.socket.close(CLOSE_CODES[code]);
    else this.askToReconnect();
  }
}
