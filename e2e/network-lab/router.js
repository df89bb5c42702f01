// The wire between the lab's hosts, on a thread of its own so that its timing is steady.
// Each host's tunnel sends its IP packets here as datagrams, from 127.77.N.1 for the subnet 10.77.N.0.
import { createSocket } from "node:dgram";
import { parentPort, workerData } from "node:worker_threads";

const UDP = 17;
/** A narrow link drops a packet that would wait for longer than this. */
const LONGEST_QUEUE_MS = 200;
const socket = createSocket({ type: "udp4", recvBufferSize: 4 << 20 });
/** For each subnet, its `Loss`, and the state of its bursts and its two queues. */
const links = new Map();
const SERVER_SUBNET = 0;
const relayBytes = new BigInt64Array(workerData.relayBytes);

/** Good and bad spells alternate, each of a random length. */
function isInBurst(link, nowMs) {
  const { media: share, burstMs } = link.loss;
  while (link.spellEndsAtMs <= nowMs) {
    link.isBad = !link.isBad;
    link.spellEndsAtMs -= Math.log(1 - Math.random()) * (link.isBad ? burstMs : (burstMs * (1 - share)) / share);
  }
  return link.isBad;
}

/** How long the packet waits on one host's link; Infinity if it is lost. */
function waitOn(link, direction, packet, nowMs) {
  if (!link) return 0;
  const { media = 0, signalling = 0, burstMs, kbitPerSecond = Infinity, delayMs = 0 } = link.loss;
  const isMedia = packet[9] === UDP;
  if (isMedia && burstMs ? isInBurst(link, nowMs) : Math.random() < (isMedia ? media : signalling)) return Infinity;
  const queuedMs = Math.max(0, link.freeAtMs[direction] - nowMs);
  if (queuedMs > LONGEST_QUEUE_MS) return Infinity;
  link.freeAtMs[direction] = nowMs + queuedMs + (packet.length * 8) / kbitPerSecond;
  return link.freeAtMs[direction] - nowMs + delayMs;
}

socket.on("message", (packet) => {
  const isLabTraffic = packet[0] >> 4 === 4 && packet[16] === 10 && packet[17] === 77;
  if (!isLabTraffic) return;
  const [from, to, nowMs] = [packet[14], packet[18], performance.now()];
  if (packet[9] === UDP && [from, to].includes(SERVER_SUBNET)) Atomics.add(relayBytes, 0, BigInt(packet.length));
  const waitMs = waitOn(links.get(from), "up", packet, nowMs) + waitOn(links.get(to), "down", packet, nowMs);
  if (waitMs === Infinity) return;
  setTimeout(() => socket.send(packet, socket.address().port, `127.77.${to}.1`), workerData.oneWayMs + waitMs);
});

parentPort.on("message", ({ subnets, loss }) => {
  const link = { loss, isBad: true, spellEndsAtMs: performance.now(), freeAtMs: { up: 0, down: 0 } };
  for (const subnet of subnets) links.set(subnet, link);
});
socket.bind(0, "127.0.0.1", () => parentPort.postMessage(socket.address().port));
