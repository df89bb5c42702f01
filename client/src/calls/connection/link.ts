import {
  type LinkHealth,
  type Role,
  SECOND_MS,
  type ServerFrame,
  shiftLinkHealth,
  type Signal,
} from "@senior-pet-care/core";
import type { ServerSocket } from "@/api/socket";
import type { LinkView } from "../call-types";
import { createNegotiation } from "./create-negotiation";
import { HealthMonitor } from "./health-monitor";
import type { Negotiation, NegotiationDependencies, NegotiationListener } from "./negotiation";
import { OutgoingMedia } from "./outgoing-media";
import { readSignal } from "./read-signal";
import type { Room, RoomGrant } from "./room";
import { type OwnStatus, StatusExchange } from "./status-exchange";

/** While media is down, a socket that is silent for this long is pinged, and then replaced. */
const PROBE_MS = SECOND_MS;

export interface LinkDependencies extends NegotiationDependencies {
  role: Role;
  socket: ServerSocket;
}

export interface LinkEvents {
  onView(view: LinkView): void;
  onOver(exit: "end" | "drop" | "fail"): void;
}

export type DeviceStatus = Omit<OwnStatus, "poorReception" | "choppySound">;

/** The live connection to the other side. It passes events between its parts, which do the work. */
export class Link {
  readonly monitor: HealthMonitor;
  private readonly negotiation: Negotiation;
  private readonly outgoing: OutgoingMedia;
  private readonly status: StatusExchange;
  private devices: DeviceStatus | null = null;

  constructor(
    private readonly dependencies: LinkDependencies,
    private readonly room: Room,
    standby: Negotiation | null,
    private readonly events: LinkEvents,
  ) {
    this.outgoing = new OutgoingMedia(dependencies);
    this.status = new StatusExchange(dependencies, {
      dataChannel: (status) => this.sendOnDataChannel(status),
      server: (status) => room.signal(status),
    });
    this.monitor = new HealthMonitor(dependencies, {
      onChecked: (before) => this.afterCheck(before),
      onFailed: () => events.onOver(this.monitor.health.kind === "alone" ? "drop" : "fail"),
    });
    const listener: NegotiationListener = {
      send: (signal) => room.signal(signal),
      onNewConnection: (handshake) => {
        handshake.peer.playSound();
        this.monitor.watch(handshake.peer);
        this.outgoing.setConnection(handshake);
      },
      onDescribed: () => this.show(),
      onConnected: () => void this.monitor.check(),
      onMessage: (text) => this.receiveOnDataChannel(text),
    };
    this.negotiation = standby ?? createNegotiation(dependencies.role, dependencies, listener);
    standby?.handOver(listener);
  }

  start({ ice }: RoomGrant): void {
    this.negotiation.ice = ice;
    this.room.join();
    // A standby connection that is still under way may have lost signals to the Accept.
    if (!this.negotiation.current?.isConnected) this.negotiation.current?.resend();
    this.negotiation.start();
    this.show();
  }

  setOwnMedia(stream: MediaStream, devices: DeviceStatus): void {
    this.devices = devices;
    this.outgoing.setStream(stream);
    this.publishStatus();
  }

  receive(frame: ServerFrame): void {
    if (frame.type === "room:signal") this.receiveSignal(frame.signal);
    if (frame.type === "call:message") this.monitor.noteTextMessage();
    if (frame.type === "room:token") this.negotiation.ice = frame.ice;
    // The server's heartbeat keeps the checks going when the phone has frozen the timers.
    if (frame.type === "pong") void this.monitor.check();
    if (frame.type === "room:joined") {
      this.room.confirm();
      this.negotiation.current?.resend();
      this.status.forgetSent();
      this.publishStatus();
    }
  }

  /** A new socket may mean a new network, which is the best moment for a repair. */
  socketOpened(): void {
    this.room.join();
    if (this.monitor.health.kind === "up") return;
    this.status.forgetSent();
    this.publishStatus();
    this.negotiation.resetBackoff("new-socket");
    this.negotiation.repair({ receiving: false, steady: false, canSignal: true });
  }

  close(sayBye: boolean): void {
    if (sayBye) this.sendOnDataChannel({ kind: "bye" });
    this.monitor.stop();
    this.negotiation.close();
    this.room.leave();
  }

  private afterCheck(before: LinkHealth): void {
    const { socket, clock } = this.dependencies;
    const { health, reading } = this.monitor;
    const { receiving, steady, pathReturned } = reading;
    this.room.report(receiving);
    if (pathReturned) this.outgoing.refreshPicture();
    if (!receiving && socket.isOpen && clock.now() - socket.heardAtMs > PROBE_MS) socket.probe(PROBE_MS);
    this.negotiation.repair({ receiving, steady, canSignal: socket.isOpen && this.monitor.isOtherReachable });
    this.outgoing.fitPicture({ steady, otherHearsPoorly: this.status.other?.poorReception ?? false });
    if ("lostAtMs" in health) this.outgoing.repeatKeyFrame(health.lostAtMs);
    this.outgoing.fitSound(this.status.other?.choppySound ?? false);
    if (before.kind === "up" && !receiving) this.status.forgetSent();
    this.publishStatus();
    this.show();
  }

  private publishStatus(): void {
    const { devices, outgoing } = this;
    const { reading } = this.monitor;
    if (!devices) return;
    const sendingVideo = devices.sendingVideo && !outgoing.isPicturePaused;
    const { poorReception, choppySound } = reading;
    this.status.publish({ ...devices, sendingVideo, poorReception, choppySound }, reading);
  }

  private sendOnDataChannel(signal: Signal): void {
    this.negotiation.inUse?.peer.sendMessage(JSON.stringify(signal));
  }

  private receiveOnDataChannel(text: string): void {
    const signal = readSignal(text, this.dependencies.log);
    if (signal?.kind === "bye") this.events.onOver("end");
    if (signal?.kind !== "status") return;
    this.status.receive(signal);
    this.show();
  }

  private receiveSignal(signal: Signal): void {
    const { monitor, negotiation } = this;
    if ("lostAtMs" in monitor.health && !monitor.isOtherReachable) negotiation.resetBackoff("other-returned");
    monitor.noteSignal();
    if (signal.kind === "status") this.status.receive(signal);
    else negotiation.receive(signal);
    if (signal.kind === "need-offer") void monitor.check();
    this.show();
  }

  private show(): void {
    const { other } = this.status;
    const { health, reading, isTexting } = this.monitor;
    this.events.onView({
      health: shiftLinkHealth(health, this.dependencies.socket.clockOffsetMs),
      remoteStream: this.negotiation.inUse?.peer.remoteStream ?? null,
      other: other && {
        muted: other.muted,
        sendingVideo: other.sendingVideo,
        cameraUnavailable: other.cameraUnavailable,
        onHold: other.onHold || reading.soundStopped,
      },
      weak: reading.poorReception || (other?.poorReception ?? false),
      videoPaused: this.outgoing.isPicturePaused,
      textOnly: isTexting,
    });
  }
}
