import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A TCP link to a server on loopback. A connection that loses any bytes stays silent for good, as on a lost network. */
export async function openCuttableLink(serverPort: number) {
  const sockets = new Set<Socket>();
  let lost: "nothing" | "replies" | "everything" = "nothing";

  const listener = createServer((device) => {
    const server = connect(serverPort, "127.0.0.1");
    function forward(from: Socket, to: Socket, isLost: () => boolean): void {
      let isDead = false;
      sockets.add(from);
      from.on("data", (bytes) => (isDead ||= isLost()) || to.write(bytes));
      from.on("error", () => from.destroy());
      from.on("close", () => isDead || to.end());
    }
    forward(device, server, () => lost === "everything");
    forward(server, device, () => lost !== "nothing");
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    lose: (what: typeof lost) => void (lost = what),
    close() {
      for (const socket of sockets) socket.destroy();
      listener.close();
    },
  };
}
