// The wire between the lab's hosts, on a thread of its own so that its timing is steady.
// Each host's tunnel sends its IP packets here as datagrams, from 127.77.N.1 for the subnet 10.77.N.0.
import { createSocket } from "node:dgram";
import { parentPort, workerData } from "node:worker_threads";

const UDP = 17;
const socket = createSocket({ type: "udp4", recvBufferSize: 4 << 20 });
/** For each subnet, the share of media and of signalling packets that it loses. */
const losses = new Map();

socket.on("message", (packet) => {
  const isLabTraffic = packet[0] >> 4 === 4 && packet[16] === 10 && packet[17] === 77;
  if (!isLabTraffic) return;
  const [from, to] = [packet[14], packet[18]];
  const kind = packet[9] === UDP ? "media" : "signalling";
  if ([from, to].some((subnet) => Math.random() < (losses.get(subnet)?.[kind] ?? 0))) return;
  setTimeout(() => socket.send(packet, socket.address().port, `127.77.${to}.1`), workerData.oneWayMs);
});

parentPort.on("message", ({ subnets, loss }) => subnets.forEach((subnet) => losses.set(subnet, loss)));
socket.bind(0, "127.0.0.1", () => parentPort.postMessage(socket.address().port));
