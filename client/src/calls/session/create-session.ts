import { type CallMode, Refusal, SECOND_MS } from "@senior-pet-care/core";
import type { MediaChoices } from "@/platform/calls/media-types";
import type { CallSession } from "../call-types";
import type { ActiveCall } from "./active-call";
import type { SessionEvent } from "./reducer";
import { type RunnerDependencies, SessionRunner } from "./runner";

const PROBE_MS = 5 * SECOND_MS;

export interface SessionDependencies extends RunnerDependencies {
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

const firstChoices = (mode: CallMode): MediaChoices => ({ muted: false, cameraOn: mode === "video" });

/** The user's commands. Each is an event for the reducer, and three also wait for the devices and the server. */
export function createCallSession(dependencies: SessionDependencies): RunningSession {
  const { api, memory, socket } = dependencies;
  const runner = new SessionRunner(dependencies);
  const { store, exits, standbys } = runner;

  /** Null when the phase does not allow it, as on a second tap. */
  function begin(event: SessionEvent): ActiveCall | null {
    if (runner.active) return null;
    runner.dispatch(event);
    return runner.active;
  }

  /** True when `call` is still what this app is starting, so that its failure matters. */
  function abandon(call: ActiveCall, mayExist: boolean): boolean {
    const matters = runner.active === call && store.getState().call.phase === "starting";
    if (matters) runner.dispatch({ type: "start-failed", id: call.id, mayExist });
    return matters;
  }

  return {
    store,
    now: dependencies.serverNow,
    async request(request) {
      const id = dependencies.newUuid();
      const call = begin({ type: "start", id, choices: firstChoices(request.mode) });
      if (!call) return;
      // The answer shows that the socket lives, and gives the server's time afresh.
      socket.probe(PROBE_MS);
      let isSent = false;
      try {
        await Promise.all([call.devices.open(), exits.deliver(), dependencies.beforeRequest()]);
        if (runner.active !== call) return;
        isSent = true;
        runner.hear(await api.create({ ...request, id, timeZone: dependencies.timeZone() }));
      } catch (error) {
        if (abandon(call, isSent && !(error instanceof Refusal))) throw error;
      }
    },
    async accept({ id, mode }) {
      const call = begin({ type: "start", id, choices: firstChoices(mode) });
      if (!call) return;
      const won = exits.deliver().then(() => api.accept(id, standbys.idFor(id)));
      await Promise.all([
        won.then(
          (consultation) => runner.hear(consultation),
          (error: unknown) => {
            const isTaken = error instanceof Refusal && !runner.active;
            if (abandon(call, false) || isTaken) throw error;
          },
        ),
        call.devices.open().catch((error: unknown) => {
          if (runner.active !== call) return;
          runner.leave("fail");
          throw error;
        }),
      ]);
    },
    async join() {
      const before = store.getState().call;
      if (before.phase !== "joinable") return;
      const { id, mode } = before.consultation;
      const { muted, cameraOn } = memory.choicesFor(id) ?? firstChoices(mode);
      const call = begin({ type: "join", choices: { muted, cameraOn } });
      try {
        await call?.devices.open();
        if (runner.active === call) runner.dispatch({ type: "devices-opened" });
      } catch (error) {
        if (runner.active !== call) return;
        runner.dispatch({ type: "step-out", id, why: before.why });
        throw error;
      }
    },
    hangUp: () => runner.leave(),
    dismiss: () => runner.dispatch({ type: "dismiss" }),
    setMuted: (muted) => runner.active?.devices.setMuted(muted),
    setCameraOn: async (on) => runner.active?.devices.setCameraOn(on),
    flipCamera: async () => runner.active?.devices.flipCamera(),
    setWatching: (watching) => runner.dispatch({ type: "watching", watching }),
    async leaveAll() {
      if (runner.active) runner.leave();
      await exits.deliver();
    },
    stop: () => runner.stop(),
  };
}
