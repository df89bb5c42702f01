import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { Driver } from "./driver";

const CHANNEL = "senior_pet_care";
// A NOTIFY payload must be under 8,000 bytes, header included.
const PIECE_LENGTH = 7900;
const GATHER_MS = 20;

type Envelope = [topic: string, message: unknown];
/** `isOwn` is true in the one process that published the message. */
type Handler<Message> = (message: Message, isOwn: boolean) => unknown;

/** Carries JSON messages to every server process on the database, this one included. */
export interface Bus {
  /**
   * Subscribers here are called at once; other processes get messages in the order of these calls. It never rejects:
   * what cannot be sent while the database is down is dropped, so publish after the commit, and catch up in `onReconnect`.
   */
  publish(topic: string, message: unknown): Promise<void>;
  /** As `publish`, but other processes get it a moment later, so that a busy server sends many in one statement. */
  publishSoon(topic: string, message: unknown): void;
  subscribe<Message>(topic: string, handler: Handler<Message>): () => void;
  onReconnect(handler: Handler<void>): () => void;
}

const RECONNECTED = "bus-reconnected";

export async function openBus(driver: Driver, log: FastifyBaseLogger): Promise<Bus> {
  const origin = randomBytes(6).toString("hex");
  const handlers = new Map<string, Set<Handler<never>>>();
  let outbox: Envelope[] = [];
  let lastSend = Promise.resolve();
  let pieces: string[] = [];

  function deliver([topic, message]: Envelope, isOwn: boolean): void {
    handlers.get(topic)?.forEach(async (handler) => {
      try {
        await handler(message as never, isOwn);
      } catch (error) {
        log.error({ err: error, topic }, "bus subscriber failed");
      }
    });
  }

  /** One statement sends all that has gathered. PostgreSQL delivers a transaction's notifications together, in order. */
  async function sendOutbox(): Promise<void> {
    if (outbox.length === 0) return;
    const text = Buffer.from(JSON.stringify(outbox)).toString("base64");
    outbox = [];
    const count = Math.ceil(text.length / PIECE_LENGTH);
    const payloads = Array.from(
      { length: count },
      (_, index) => `${origin} ${count - 1 - index} ${text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)}`,
    );
    await driver.db.execute(sql`select pg_notify(${CHANNEL}, piece) from unnest(${sql.param(payloads)}::text[]) piece`);
  }

  function sendInTurn(): Promise<void> {
    return (lastSend = lastSend.then(sendOutbox).catch((err: unknown) => log.warn({ err }, "bus messages lost")));
  }

  function receive(payload: string): void {
    const [sender, remaining, piece = ""] = payload.split(" ");
    if (sender === origin) return;
    pieces.push(piece);
    if (remaining !== "0") return;
    const text = Buffer.from(pieces.splice(0).join(""), "base64").toString();
    try {
      (JSON.parse(text) as Envelope[]).forEach((envelope) => deliver(envelope, false));
    } catch (error) {
      log.warn({ err: error }, "unreadable bus message");
    }
  }

  function subscribe<Message>(topic: string, handler: Handler<Message>): () => void {
    const subscribers = handlers.get(topic) ?? new Set();
    handlers.set(topic, subscribers.add(handler));
    return () => void subscribers.delete(handler);
  }

  await driver.listen(CHANNEL, {
    onPayload: receive,
    onReconnect() {
      pieces = [];
      deliver([RECONNECTED, undefined], true);
    },
  });

  return {
    publish(topic, message) {
      outbox.push([topic, message]);
      const sent = sendInTurn();
      deliver([topic, message], true);
      return sent;
    },
    publishSoon(topic, message) {
      if (outbox.push([topic, message]) === 1) setTimeout(() => void sendInTurn(), GATHER_MS).unref();
      deliver([topic, message], true);
    },
    subscribe,
    onReconnect: (handler) => subscribe(RECONNECTED, handler),
  };
}
