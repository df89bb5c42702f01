import { type Consultation, REQUEST_EXPIRY_MS, SECOND_MS, type ServerFrame } from "@senior-pet-care/core";
import { shallow } from "zustand/vanilla/shallow";
import type { MediaChoices, OpenMedia } from "@/platform/calls/media-types";
import type { LinkView } from "../call-types";
import { Link, type LinkDependencies } from "../connection/link";
import { Room, type RoomGrant } from "../connection/room";
import type { Standbys } from "../connection/standbys";
import { CallDevices, type DevicesView } from "./call-devices";
import type { CallMemory } from "./call-memory";

/** Longer than the server's heartbeat, and than it takes to announce a deadline. */
const SERVER_SILENCE_MS = 8 * SECOND_MS;

export interface CallDependencies extends LinkDependencies {
  memory: CallMemory;
  openMedia: OpenMedia;
  newLocalId(): string;
}

export interface ActiveCallEvents {
  onDevices(view: DevicesView): void;
  onLink(view: LinkView): void;
  onOver(exit: "end" | "drop" | "fail" | "expire"): void;
}

/** All that this app holds for one consultation: microphone, camera, seat and connection. `release` frees it all. */
export class ActiveCall {
  readonly devices: CallDevices;
  link: Link | null = null;
  private cancelExpiry = (): void => undefined;

  constructor(
    readonly id: string,
    private choices: MediaChoices,
    private readonly dependencies: CallDependencies,
    private readonly events: ActiveCallEvents,
  ) {
    this.devices = new CallDevices(choices, dependencies.openMedia, () => this.devicesChanged());
  }

  /** An owner who is offline when the request expires is never told, and must not wait with the microphone open. */
  wait(consultation: Consultation): void {
    const { clock, socket, serverNow } = this.dependencies;
    const leftMs = Date.parse(consultation.requestedAt) + REQUEST_EXPIRY_MS - serverNow();
    const expireUnlessHeard = (): void => {
      if (clock.now() - socket.heardAtMs >= SERVER_SILENCE_MS) this.events.onOver("expire");
      else this.wait(consultation);
    };
    this.cancelExpiry = clock.after(Math.max(0, leftMs) + SERVER_SILENCE_MS, expireUnlessHeard);
    this.shareChoices();
  }

  /** Joins the room and sends media. Calling it again only passes on the consultation's status. */
  connect(consultation: Consultation, grant: RoomGrant, takeOver: boolean, standbys: Standbys): void {
    if (!this.link) {
      const { socket, newLocalId, log } = this.dependencies;
      this.cancelExpiry();
      const standby = standbys.take({ ...grant, vetId: consultation.vetId ?? undefined });
      const readiness = standby?.current?.isConnected ? "ready" : standby?.current ? "under way" : "none";
      log(`joining; standby connection: ${readiness}; paths allowed: ${grant.ice.iceTransportPolicy}`);
      const room = new Room(socket, { token: grant.token, seat: newLocalId(), takeOver });
      this.link = new Link(this.dependencies, room, standby, {
        onView: this.events.onLink,
        onOver: this.events.onOver,
      });
      this.link.start(grant);
      this.sendOwnMedia();
      this.shareChoices();
    }
    if (consultation.status === "active") this.link.monitor.noteBothJoined();
  }

  receive(frame: ServerFrame): void {
    if (!("consultationId" in frame) || frame.consultationId === this.id) this.link?.receive(frame);
  }

  socketOpened(): void {
    this.link?.socketOpened();
    this.shareChoices();
  }

  release(sayBye: boolean): void {
    this.cancelExpiry();
    this.devices.release();
    this.link?.close(sayBye);
    this.link = null;
  }

  private devicesChanged(): void {
    const { memory, serverNow } = this.dependencies;
    const { view } = this.devices;
    if (!shallow(view.choices, this.choices)) {
      this.choices = view.choices;
      memory.keepChoices(this.id, { ...view.choices, at: Math.round(serverNow()) });
      this.shareChoices();
    }
    this.sendOwnMedia();
    this.events.onDevices(view);
  }

  private sendOwnMedia(): void {
    const { capture, choices, cameraUnavailable } = this.devices.view;
    if (!capture) return;
    const { stream, cameraLive: sendingVideo, interrupted: onHold } = capture;
    this.link?.setOwnMedia(stream, { muted: choices.muted, sendingVideo, cameraUnavailable, onHold });
  }

  /** Through the server, the user's other devices learn how to rejoin. */
  private shareChoices(): void {
    const { memory, socket } = this.dependencies;
    const choices = memory.choicesFor(this.id);
    if (choices) socket.send({ type: "call:choices", consultationId: this.id, choices });
  }
}
