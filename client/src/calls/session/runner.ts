import { type Consultation, type Exit, isRefusal, SECOND_MS, type ServerFrame } from "@senior-pet-care/core";
import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import { callId } from "../call-state";
import type { CallView, LinkView, Lobby } from "../call-types";
import { Standbys } from "../connection/standbys";
import type { ConsultationsApi } from "../consultations-api";
import { NO_CALL } from "../shown-call";
import { ActiveCall, type CallDependencies } from "./active-call";
import { createExitOutbox, type ExitOutbox } from "./exit-outbox";
import { type Effect, initialState, reduce, type SessionEvent, type SessionState } from "./reducer";

const FETCH_AGAIN_MS = 2 * SECOND_MS;

export interface RunnerDependencies extends CallDependencies {
  api: ConsultationsApi;
  lobby: Lobby;
  /** False on iOS, where even a connection without tracks takes the audio from the ring and the waiting tone. */
  connectsBeforeAccept: boolean;
}

function isSameView({ health, other, ...rest }: LinkView, b: LinkView): boolean {
  return (
    shallow(health, b.health) && shallow(other, b.other) && shallow({ ...rest, health: b.health, other: b.other }, b)
  );
}

function describe({ call }: SessionState): string {
  const detail = "consultation" in call ? [call.consultation.status, call.consultation.endReason] : [];
  return ["call", callId(call)?.slice(0, 8), call.phase, ...detail].filter(Boolean).join(" ");
}

/** Feeds the reducer with the server's frames, carries out its effects, and publishes the result for the screens. */
export class SessionRunner {
  readonly store = createStore<CallView>(() => NO_CALL);
  readonly standbys: Standbys;
  readonly exits: ExitOutbox;
  /** What the reducer's `acquire` took, until its `release`. */
  active: ActiveCall | null = null;
  /** Null once stopped. */
  private state: SessionState | null;

  constructor(private readonly dependencies: RunnerDependencies) {
    const { role, memory, socket, lobby } = dependencies;
    this.state = initialState(role, memory.departures(), memory.currentId());
    this.standbys = new Standbys(dependencies);
    this.exits = createExitOutbox(dependencies, (consultation) => this.hear(consultation));
    socket.onFrame((frame) => this.receive(frame));
    socket.onOpenChange((isOpen) => this.socketChanged(isOpen));
    lobby.store.subscribe(() => this.followStandbys());
  }

  dispatch(event: SessionEvent): void {
    const before = this.state;
    if (!before) return;
    const { state, effects } = reduce(before, event);
    this.state = state;
    if (describe(state) !== describe(before)) this.dependencies.log(describe(state));
    for (const effect of effects) this.run(effect);
    const { call } = state;
    this.store.setState(this.active ? { call, ...this.active.devices.view } : { ...NO_CALL, call });
    this.dependencies.socket.setInCall(this.active !== null);
    this.followStandbys();
  }

  hear(consultation: Consultation): void {
    this.dispatch({ type: "news", consultation });
  }

  /** Without `exit`, the user hangs up. Doing so while the connection is lost ends the call as lost, when it was. */
  leave(exit?: Exit | "expire"): void {
    const { health, textOnly } = this.store.getState().link;
    const lostAtMs = "lostAtMs" in health && !textOnly && exit !== "end" ? health.lostAtMs : null;
    this.dispatch({
      type: "leave",
      exit: exit ?? (lostAtMs === null ? undefined : "drop"),
      at: new Date(lostAtMs ?? this.dependencies.serverNow()).toISOString(),
      neverConnected: !this.state?.rejoin && !textOnly && this.active?.link?.monitor.hasEverReceived === false,
    });
  }

  stop(): void {
    this.run({ type: "release", sayBye: false });
    this.state = null;
    this.store.setState(NO_CALL);
    this.exits.stop();
    this.standbys.follow([]);
  }

  private run(effect: Effect): void {
    const { dependencies, store } = this;
    switch (effect.type) {
      case "acquire":
        dependencies.memory.keepDeparture(effect.id, null);
        this.active = new ActiveCall(effect.id, effect.choices, dependencies, {
          onDevices: (view) => store.setState(view),
          onLink: (link) => isSameView(link, store.getState().link) || store.setState({ link }),
          onOver: (exit) => this.leave(exit),
        });
        return;
      case "release":
        this.active?.release(effect.sayBye);
        this.active = null;
        return;
      case "wait":
        return this.active?.wait(effect.consultation);
      case "connect":
        return this.active?.connect(effect.consultation, effect.grant, effect.takeOver, this.standbys);
      case "send-exit":
        return this.exits.add(effect.id, effect.departure);
      case "fetch":
        return void this.fetch(effect.id);
      case "remember":
        return dependencies.memory.keepCurrentId(effect.id);
    }
  }

  /** Asks how a consultation ended while this app could not hear. */
  private async fetch(id: string): Promise<void> {
    const { api, clock, log, memory } = this.dependencies;
    try {
      this.hear(await api.get(id));
    } catch (error) {
      log("asking how the call ended failed", error);
      if (!this.state || memory.currentId() !== id) return;
      if (!isRefusal(error, "not-found")) clock.after(FETCH_AGAIN_MS, () => void this.fetch(id));
      else if (callId(this.state.call) === id) this.leave();
      else memory.keepCurrentId(null);
    }
  }

  private receive(frame: ServerFrame): void {
    const call = this.state?.call;
    // An owner also gets the note of a carer's call, which is not theirs to join.
    const shownId = call && "consultation" in call ? call.consultation.id : null;
    if (frame.type === "call:note" && frame.consultation.id !== shownId) return;
    if ("consultation" in frame) return this.hear(frame.consultation);
    this.active?.receive(frame);
    switch (frame.type) {
      case "ready":
        this.dispatch(frame.open ? { type: "news", consultation: frame.open } : { type: "nothing-open" });
        return this.exits.retry();
      case "queue:place":
        if (frame.consultationId === this.active?.id) this.store.setState({ place: frame.place });
        return;
      case "standby:signal":
        return this.standbys.receive(frame);
      case "call:choices":
        return this.dependencies.memory.keepChoices(frame.consultationId, frame.choices);
      case "room:token":
        return this.dispatch({ type: "granted", grant: frame });
      case "room:replaced":
        return this.dispatch({ type: "step-out", id: frame.consultationId, why: "replaced" });
    }
  }

  private socketChanged(isOpen: boolean): void {
    if (this.active) this.dependencies.log(`socket ${isOpen ? "opened" : "closed"}`);
    if (!isOpen) return;
    this.active?.socketOpened();
    this.standbys.reopen();
  }

  private followStandbys(): void {
    const { role, lobby, connectsBeforeAccept } = this.dependencies;
    const call = this.state?.call;
    // Between the Accept tap and the room token, the winner's connection must stay.
    const isAboutToConnect = call?.phase === "starting" || (call?.phase === "live" && !this.active?.link);
    if (!call || !connectsBeforeAccept || isAboutToConnect) return;
    const { queue, connected } = lobby.store.getState();
    const isFreeVet = role === "vet" && connected && (call.phase === "idle" || call.phase === "over");
    this.standbys.follow(
      call.phase === "waiting" ? [call.consultation.id] : isFreeVet ? queue.map(({ id }) => id) : [],
    );
  }
}
