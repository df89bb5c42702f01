import { createSocket } from "../../client/src/api/socket";
import { createCallMemory } from "../../client/src/calls/session/call-memory";
import { isEngaged } from "../../client/src/calls/call-state";
import { createLobby } from "../../client/src/calls/create-lobby";
import { createCallSession } from "../../client/src/calls/session/create-session";
import { createApi, openWebSocket, type Reach, type World } from "./network";

export type Phone = ReturnType<typeof createPhone>;

interface Story {
  /** The story's consultations. */
  ids: Set<string>;
  note(line: string): void;
  fault(line: string): void;
  peers(reach: Reach, open: Set<object>): unknown;
}

/** The real socket, lobby and session on a modelled phone. */
export function createPhone(world: World, story: Story, name: string, user, { isIphone = false } = {}) {
  const { time, dice } = world;
  const reach: Reach = { address: `${name}@0`, server: true, media: true, trouble: 0 };
  const disk = new Map();
  let frozenTimers: (() => void)[] | null = null;
  let moves = 0;

  function launch() {
    const run = { alive: true, microphones: new Set(), peers: new Set(), hasRoomToken: false };
    const clock = {
      now: time.now,
      after(delayMs: number, work: () => void) {
        let cancelled = false;
        const fire = () => void (run.alive && !cancelled && work());
        const cancel = time.after(delayMs, () => (frozenTimers ? void frozenTimers.push(fire) : fire()));
        return () => ((cancelled = true), cancel());
      },
    };
    const onText = (text: string) => void (phone.heard += /\w+@\d+/.exec(text)?.[0] ?? "");
    const token = async () => user.id;
    const socket = createSocket({
      openWebSocket: () => openWebSocket(world, reach, onText),
      accessToken: token,
      refreshAccessToken: token,
      clock,
      random: () => dice.between(0, 100) / 100,
    });
    socket.onFrame(({ type }) => (run.hasRoomToken ||= type === "room:token"));
    // Every vet would otherwise stand by for the three oldest requests of all the stories.
    const isOurs = ({ id }) => story.ids.has(id);
    const lobby = createLobby({
      ...socket,
      onFrame: (listener) =>
        socket.onFrame((frame) =>
          listener(frame.requests ? { ...frame, requests: frame.requests.filter(isOurs) } : frame),
        ),
    });
    const session = createCallSession({
      role: user.role,
      socket,
      lobby,
      clock,
      serverNow: () => clock.now() + socket.clockOffsetMs,
      log: (event, error) => story.note(`${name}: ${event} ${error ?? ""}`),
      connectsBeforeAccept: !isIphone,
      api: createApi(world, reach, user, onText),
      createPeer(ice, events) {
        if (isIphone && !run.hasRoomToken) story.fault(`${name}, an iPhone, made a connection before Accept`);
        return story.peers(reach, run.peers)(ice, events);
      },
      async openMedia() {
        await time.sleep(dice.between(50, 600));
        if (phone.refusesMicrophone) throw new Error("Not allowed");
        const media = {
          capture: { stream: { getVideoTracks: () => [{}] }, cameraLive: true, facing: "front", interrupted: false },
          setMuted: () => undefined,
          setCameraOn: async (on) => void (media.capture = { ...media.capture, cameraLive: on }),
          release: () => run.microphones.delete(media),
        };
        run.microphones.add(media);
        return media;
      },
      memory: createCallMemory({
        read: (key) => disk.get(key) ?? null,
        write: (key, value) => run.alive && disk.set(key, value),
      }),
      newUuid() {
        const id = dice.uuid();
        story.ids.add(id);
        return id;
      },
      newLocalId: dice.uuid,
      timeZone: () => "UTC",
      beforeRequest: async () => undefined,
    });
    session.setWatching(true);
    /** One that opens after the call was left is closed a few promise steps later, so each gets until the next batch. */
    function checkMicrophone() {
      const { call } = session.store.getState();
      const open = isEngaged(call) ? [] : [...run.microphones];
      time.after(0, () => {
        if (open.some((one) => run.microphones.has(one)))
          story.fault(`${name} has a microphone open while ${call.phase}`);
      });
    }
    session.store.subscribe((view, before) => {
      const isSilent = [...run.peers].every(({ stream, isPlaying }) => !stream && !isPlaying);
      if (view.call.phase !== "live" && !isSilent && view.call !== before.call)
        story.fault(`${name} has media while ${view.call.phase}`);
      if (view.call !== before.call) time.after(0, checkMicrophone);
    });
    return Object.assign(run, { socket, lobby, session });
  }

  const phone = {
    name,
    user,
    reach,
    /** Every address that the server has sent to it. */
    heard: "",
    refusesMicrophone: false,
    app: null as ReturnType<typeof launch>,
    get view() {
      return phone.app.session.store.getState();
    },
    /** A killed app says no goodbye. */
    kill() {
      reach.address = `${name}@${++moves}`;
      phone.app.alive = false;
      phone.app.session.stop();
      phone.app.socket.stop();
    },
    open() {
      if (!phone.app?.alive) phone.app = launch();
    },
    move() {
      reach.address = `${name}@${++moves}`;
      time.after(dice.between(0, 2000), () => phone.app.socket.reconnect());
    },
    freeze: () => void (frozenTimers ??= []),
    thaw() {
      const overdue = frozenTimers ?? [];
      frozenTimers = null;
      for (const fire of overdue) fire();
    },
  };
  phone.open();
  return phone;
}
