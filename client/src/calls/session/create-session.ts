import {
  type Consultation,
  type Exit,
  hangUpExit,
  isOpen,
  isRefusal,
  Refusal,
  type ServerFrame,
} from "@senior-pet-care/core";
import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import type { MediaChoices } from "@/platform/calls/media-types";
import type { CallMemory } from "./call-memory";
import { type CallEvent, callId, IDLE, isEngaged, nextCallState } from "../call-state";
import type { CallSession, CallView, LinkView, Lobby } from "../call-types";
import { NO_CALL } from "../shown-call";
import { type CallDependencies, Engagement } from "./engagement";
import { createExits } from "./exits";
import { createPreparedAnswers } from "../connection/prepared-answers";
import type { RoomGrant } from "../connection/room";

export interface SessionDependencies extends CallDependencies {
  lobby: Lobby;
  memory: CallMemory;
  newUuid(): string;
  timeZone(): string;
  /** Sends unsent changes, so that the vet sees today's log. */
  beforeRequest(): Promise<void>;
}

export interface RunningSession extends CallSession {
  /** Hangs up, and resolves once the server knows. */
  leaveAll(): Promise<void>;
  /** Closes the microphone, and leaves the consultation open for a later Rejoin. */
  stop(): void;
}

function isSameView({ health, other, ...rest }: LinkView, b: LinkView): boolean {
  return (
    shallow(health, b.health) && shallow(other, b.other) && shallow({ ...rest, health: b.health, other: b.other }, b)
  );
}

/** Runs the pure call state: each change of it is followed by taking or releasing what the new phase needs. */
export function createCallSession(dependencies: SessionDependencies): RunningSession {
  const { role, api, socket, clock, memory, lobby } = dependencies;
  const store = createStore<CallView>(() => NO_CALL);
  const exits = createExits({ api, memory, clock, onFinished: hear });
  const prepared = createPreparedAnswers(api, dependencies.createPeer);
  /** News of these can only be late. */
  const finished = new Set<string>();
  let engagement: Engagement | null = null;
  let grant: RoomGrant | null = null;
  let watching = false;
  let stopped = false;

  const now = (): number => clock.now() + socket.clockOffsetMs;

  function dispatch(event: CallEvent): void {
    if (stopped) return;
    const call = nextCallState(store.getState().call, event);
    if (engagement && !(isEngaged(call) && callId(call) === engagement.id)) {
      engagement.release(event.type === "exit" && event.exit === "end");
      engagement = null;
    }
    store.setState(engagement ? { call } : { call, capture: null, link: NO_CALL.link, place: null });
    advance();
  }

  function advance(): void {
    const { call } = store.getState();
    socket.setInCall(engagement !== null);
    if ("consultation" in call) engagement?.follow(call.consultation, grant);
    const { queue, connected } = lobby.store.getState();
    // Closing connections takes time that a call which is just starting cannot spare.
    if (call.phase !== "starting") prepared.follow(connected && !engagement ? queue : []);
  }

  /** Null when the phase does not allow it, as on a second tap. */
  function engage(id: string, choices: MediaChoices, event: CallEvent): Engagement | null {
    if (stopped || engagement || !isEngaged(nextCallState(store.getState().call, event))) return null;
    const held = new Engagement(id, choices, event.type === "join", dependencies, {
      onMedia(capture, chosen) {
        memory.keepChoices(id, chosen);
        store.setState({ capture, choices: chosen });
      },
      onLink(link) {
        if (engagement === held && !isSameView(link, store.getState().link)) store.setState({ link });
      },
      onOver: leave,
    });
    engagement = held;
    exits.withdraw(id);
    store.setState({ choices });
    dispatch(event);
    return held;
  }

  function hear(consultation: Consultation): void {
    if (!isOpen(consultation.status)) finished.add(consultation.id);
    else if (finished.has(consultation.id) || exits.covers(consultation)) return;
    dispatch({ type: "news", consultation, attended: watching || role === "vet" });
  }

  function leave(exit?: Exit | "expire"): void {
    const { call } = store.getState();
    if (call.phase === "idle" || call.phase === "over") return;
    const [id, status] =
      call.phase === "starting"
        ? ([call.id, role === "owner" ? "requested" : "accepted"] as const)
        : [call.consultation.id, call.consultation.status];
    const chosen = exit ?? hangUpExit(status);
    dispatch({ type: "exit", exit: chosen, at: new Date(now()).toISOString() });
    exits.add(id, chosen === "expire" ? "cancel" : chosen);
  }

  /** The server's word on a consultation that ended while this app could not hear. */
  async function catchUp(id: string): Promise<void> {
    try {
      hear(await api.get(id));
    } catch (error) {
      if (stopped || callId(store.getState().call) !== id) return;
      if (isRefusal(error, "not-found")) leave();
      else clock.after(2000, () => void catchUp(id));
    }
  }

  function takeFrame(frame: ServerFrame): void {
    const { call } = store.getState();
    if ("consultation" in frame) return hear(frame.consultation);
    if (frame.type === "ready") {
      if (frame.open) hear(frame.open);
      else if ("consultation" in call && isOpen(call.consultation.status)) void catchUp(call.consultation.id);
      return exits.retry();
    }
    if (frame.type === "queue:place" && frame.consultationId === callId(call)) store.setState({ place: frame.place });
    if (frame.type === "room:replaced")
      return dispatch({ type: "step-out", id: frame.consultationId, why: "replaced" });
    // A vet's answer connects the call, so it is not taken for an owner who is looking elsewhere.
    if (call.phase === "live" || watching || role === "vet") engagement?.takeFrame(frame);
    if (frame.type === "room:token") {
      grant = frame;
      advance();
    }
  }

  /** True when `held` is still what this app is starting, so that its failure matters. */
  function abandon(held: Engagement): boolean {
    const matters = engagement === held && store.getState().call.phase === "starting";
    if (matters) dispatch({ type: "start-failed", id: held.id });
    return matters;
  }

  socket.onFrame(takeFrame);
  socket.onOpenChange((open) => open && engagement?.socketOpened());
  lobby.store.subscribe(advance);

  return {
    store,
    now,
    async request(request) {
      const id = dependencies.newUuid();
      const held = engage(id, { muted: false, cameraOn: request.mode === "video" }, { type: "start", id });
      if (!held) return;
      let sent = false;
      try {
        await Promise.all([held.openMedia(), exits.deliver(), dependencies.beforeRequest()]);
        if (engagement !== held) return;
        sent = true;
        hear(await api.create({ ...request, id, timeZone: dependencies.timeZone() }));
      } catch (error) {
        if (!abandon(held)) return;
        // Without a verdict the request may exist, and nobody would be waiting on it.
        if (sent && !(error instanceof Refusal)) exits.add(id, "cancel");
        throw error;
      }
    },
    async accept({ id, mode }) {
      const held = engage(id, { muted: false, cameraOn: mode === "video" }, { type: "start", id });
      if (!held) return;
      const handshake = prepared.take(id);
      const answer = handshake?.description;
      if (handshake) held.link.negotiation.adopt(handshake);
      const won = exits.deliver().then(() => api.accept(id, answer?.kind === "answer" ? answer : undefined));
      await Promise.all([
        won.then(hear, (error: unknown) => {
          const lost = error instanceof Refusal && !engagement;
          if (abandon(held) || lost) throw error;
        }),
        held.openMedia().catch((error: unknown) => {
          if (engagement !== held) return;
          leave("fail");
          throw error;
        }),
      ]);
    },
    async join() {
      const { call } = store.getState();
      if (call.phase !== "joinable") return;
      const { id, mode } = call.consultation;
      const held = engage(id, memory.choicesFor(id) ?? { muted: false, cameraOn: mode === "video" }, { type: "join" });
      try {
        await held?.openMedia();
        advance();
      } catch (error) {
        if (engagement !== held) return;
        dispatch({ type: "step-out", id, why: call.why });
        throw error;
      }
    },
    hangUp: () => leave(),
    dismiss: () => dispatch({ type: "dismiss" }),
    setMuted: (muted) => engagement?.setMuted(muted),
    setCameraOn: async (on) => engagement?.setCameraOn(on),
    flipCamera: async () => engagement?.flipCamera(),
    setWatching(value) {
      watching = value;
    },
    async leaveAll() {
      if (engagement) leave();
      await exits.deliver();
    },
    stop() {
      engagement?.release(false);
      engagement = null;
      store.setState({ call: IDLE, capture: null, link: NO_CALL.link });
      stopped = true;
      exits.stop();
      prepared.follow([]);
    },
  };
}
