import { createHash, createHmac, randomBytes } from "node:crypto";
import { createSocket } from "node:dgram";
import { lookup } from "node:dns/promises";
import { type EventEmitter, once } from "node:events";
import { connect } from "node:net";
import { connect as connectTls } from "node:tls";
import { parseAddress } from "../addresses";

// The little of TURN (RFC 8656) that it takes to ask a relay for an allocation and give it back.
const MAGIC_COOKIE = 0x2112a442;
const HEADER_BYTES = 20;
const METHODS = { allocate: 0x003, refresh: 0x004 };
const ATTRIBUTES = { username: 6, integrity: 8, error: 9, lifetime: 0xd, realm: 0x14, nonce: 0x15, transport: 0x19 };
const UDP = Buffer.from([17, 0, 0, 0]);
const TIMEOUT_MS = 5000;

type Attribute = [type: number, value: Buffer];

export interface RelayCredential {
  username: string;
  credential: string;
}

interface Channel {
  exchange(request: Buffer): Promise<Buffer>;
  close(): void;
}

function encodeAttribute([type, value]: Attribute): Buffer {
  const field = Buffer.alloc(4 + Math.ceil(value.length / 4) * 4);
  field.writeUInt16BE(type);
  field.writeUInt16BE(value.length, 2);
  value.copy(field, 4);
  return field;
}

function encode(method: number, attributes: Attribute[], key?: Buffer): Buffer {
  const message = Buffer.concat([randomBytes(HEADER_BYTES), ...attributes.map(encodeAttribute)]);
  message.writeUInt16BE(method);
  // The length counts the 24 bytes of the signature, which covers it.
  message.writeUInt16BE(message.length - HEADER_BYTES + (key ? 24 : 0), 2);
  message.writeUInt32BE(MAGIC_COOKIE, 4);
  if (!key) return message;
  const signature = createHmac("sha1", key).update(message).digest();
  return Buffer.concat([message, encodeAttribute([ATTRIBUTES.integrity, signature])]);
}

function decode(message: Buffer): Map<number, Buffer> {
  if (message.length < HEADER_BYTES || message.readUInt32BE(4) !== MAGIC_COOKIE) throw new Error("it is not a relay");
  const attributes = new Map<number, Buffer>();
  for (let at = HEADER_BYTES; at < message.length;) {
    const length = message.readUInt16BE(at + 2);
    attributes.set(message.readUInt16BE(at), message.subarray(at + 4, at + 4 + length));
    at += 4 + Math.ceil(length / 4) * 4;
  }
  return attributes;
}

function exchanger(socket: EventEmitter, event: string, send: (request: Buffer) => void): Channel["exchange"] {
  return async (request) => {
    send(request);
    const [reply] = (await once(socket, event, { signal: AbortSignal.timeout(TIMEOUT_MS) })) as [Buffer];
    return reply;
  };
}

async function openChannel(url: string): Promise<Channel> {
  const { protocol, hostname, port, searchParams } = new URL(url.replace(":", "://"));
  const isSecure = protocol === "turns:";
  const to = { host: parseAddress(hostname)?.toString() ?? hostname, port: Number(port) || (isSecure ? 5349 : 3478) };

  if (isSecure || searchParams.get("transport") === "tcp") {
    const stream = isSecure ? connectTls(to) : connect(to);
    // A reply is far smaller than a packet, so it arrives whole.
    return { exchange: exchanger(stream, "data", (request) => stream.write(request)), close: () => stream.destroy() };
  }
  const { address, family } = await lookup(to.host);
  const socket = createSocket(family === 6 ? "udp6" : "udp4");
  await new Promise<void>((resolve) => socket.connect(to.port, address, resolve));
  return { exchange: exchanger(socket, "message", (request) => socket.send(request)), close: () => socket.close() };
}

/** Asks the relay at a `turn:` or `turns:` address for an allocation, as a caller would. Gives the way to release it. */
export async function allocate(url: string, { username, credential }: RelayCredential): Promise<() => Promise<void>> {
  const channel = await openChannel(url);
  try {
    const challenge = decode(await channel.exchange(encode(METHODS.allocate, [[ATTRIBUTES.transport, UDP]])));
    const [realm, nonce] = [challenge.get(ATTRIBUTES.realm), challenge.get(ATTRIBUTES.nonce)];
    if (!realm || !nonce) throw new Error("it asks for no credentials; set use-auth-secret and realm");
    const key = createHash("md5").update(`${username}:${realm.toString()}:${credential}`).digest();
    const identity: Attribute[] = [
      [ATTRIBUTES.username, Buffer.from(username)],
      [ATTRIBUTES.realm, realm],
      [ATTRIBUTES.nonce, nonce],
    ];

    const request = async (method: number, attribute: Attribute): Promise<void> => {
      const error = decode(await channel.exchange(encode(method, [attribute, ...identity], key))).get(ATTRIBUTES.error);
      if (!error) return;
      const code = error.readUInt8(2) * 100 + error.readUInt8(3);
      throw new Error(
        code === 401 ? "it refuses TURN_SECRET, or its clock is wrong" : `it answered with error ${code}`,
      );
    };
    await request(METHODS.allocate, [ATTRIBUTES.transport, UDP]);
    return () => request(METHODS.refresh, [ATTRIBUTES.lifetime, Buffer.alloc(4)]).finally(channel.close);
  } catch (error) {
    channel.close();
    throw (error as Error).name === "AbortError" ? new Error("it does not answer") : error;
  }
}
