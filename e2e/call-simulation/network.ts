import { TimedOut, Unreachable } from "../../client/src/api/errors";
import { getConsultation } from "../../server/src/calls/consultations";
import { acceptConsultation, exitConsultation, requestConsultation } from "../../server/src/calls/requests";
import { HEARTBEAT_MS, SocketHandler } from "../../server/src/socket/socket-handler";
import type { Cluster } from "./cluster";
import type { Dice } from "./dice";
import type { Timeline } from "./timeline";

export interface World {
  time: Timeline;
  dice: Dice;
  cluster: Cluster;
}

/** One phone's network, which a story changes as it goes. */
export interface Reach {
  address: string;
  server: boolean;
  media: boolean;
  /** The share of messages that are lost, late or repeated. */
  trouble: number;
}

function latencyMs({ dice }: World, reach: Reach) {
  return dice.between(20, 80) + (dice.chance(reach.trouble) ? dice.between(200, 4000) : 0);
}

/** A socket as TCP gives it: in order, stalled through an outage, and silently dead once the address has changed. */
export function openWebSocket(world: World, reach: Reach, onText: (text: string) => void) {
  const { time, dice, cluster } = world;
  const { address } = reach;
  const process = dice.pick(cluster.processes);
  const webSocket = { onopen: null, onmessage: null, onclose: null, send, close };
  let handler: SocketHandler | undefined;
  let stopHeartbeat = () => undefined;

  function direction() {
    const waiting: (() => unknown)[] = [];
    const pump = () => {
      if (reach.address !== address) return;
      if (!reach.server) return void time.after(dice.between(500, 3000), pump);
      const arrive = waiting.shift();
      if (waiting.length > 0) time.after(dice.chance(reach.trouble) ? latencyMs(world, reach) : 0, pump);
      return arrive();
    };
    return (arrive: () => unknown) => void (waiting.push(arrive) === 1 && time.after(latencyMs(world, reach), pump));
  }
  const [up, down] = [direction(), direction()];

  function end(code: number) {
    stopHeartbeat();
    process.onCrash.delete(crashed);
    handler?.closed();
    down(() => webSocket.onclose?.({ code }));
  }
  const crashed = () => end(1006);

  function send(text: string) {
    for (let copies = dice.chance(reach.trouble / 4) ? 2 : 1; copies > 0; copies--) up(() => handler?.receive(text));
  }

  function close() {
    up(() => end(1000));
  }

  up(() => {
    if (!process.hub) return end(1006);
    handler = new SocketHandler(process.hub, {
      send: (data) => down(() => (onText(data), webSocket.onmessage?.({ data }))),
      close: end,
    });
    process.onCrash.add(crashed);
    stopHeartbeat = time.every(HEARTBEAT_MS, () => {
      const step = handler.heartbeat();
      if (step === "ping") down(() => up(() => handler.markAlive()));
      if (step === "drop") end(1006);
    });
    down(() => webSocket.onopen?.());
  });
  return webSocket;
}

/** The consultation routes, with requests and replies that are lost, late and repeated. */
export function createApi(world: World, reach: Reach, user, onText: (text: string) => void) {
  const { time, dice, cluster } = world;
  const getsThrough = () => reach.server && !dice.chance(reach.trouble / 2);

  const call = (handle) =>
    new Promise((resolve, reject) => {
      time.after(15_000, () => reject(new TimedOut()));
      const reply = (settle) => getsThrough() && time.after(latencyMs(world, reach), settle);
      async function arrive() {
        const { hub, context } = dice.pick(cluster.processes);
        if (!hub) return reply(() => reject(new Unreachable()));
        await handle(context).then(
          (result) => reply(() => (onText(JSON.stringify(result) ?? ""), resolve(result))),
          (error) => reply(() => reject(error)),
        );
      }
      const copies = !getsThrough() ? 0 : dice.chance(reach.trouble / 4) ? 2 : 1;
      for (let copy = 0; copy < copies; copy++) time.after(latencyMs(world, reach), arrive);
    });

  return {
    create: (request) => call((context) => requestConsultation(context, user, request)),
    accept: (id, standbyId) => call((context) => acceptConsultation(context, user, id, standbyId)),
    exit: (id, exit, at) => call((context) => exitConsultation(context, user, id, exit, at)),
    get: (id) => call((context) => getConsultation(context.db, user, id)),
  };
}
