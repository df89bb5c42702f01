import { type Consultation, REQUEST_EXPIRY_MS, type Role, SECOND_MS, type ServerFrame } from "@senior-pet-care/core";
import type { ServerSocket } from "@/api/socket";
import type { Clock } from "@/platform/clock";
import type { Capture, LocalMedia, MediaChoices, OpenMedia } from "@/platform/calls/media-types";
import type { LinkView } from "../call-types";
import type { ConsultationsApi } from "../consultations-api";
import { Link } from "../connection/link";
import { type OfferParking, parkOffer } from "../connection/offer-parking";
import type { CreatePeer } from "../connection/peer";
import { Room, type RoomGrant } from "../connection/room";

/** How long after a deadline the server has surely announced it. */
const SERVERS_WORD_MS = 5 * SECOND_MS;

export interface CallDependencies {
  role: Role;
  api: ConsultationsApi;
  socket: ServerSocket;
  clock: Clock;
  createPeer: CreatePeer;
  openMedia: OpenMedia;
  newLocalId(): string;
}

export interface EngagementEvents {
  onMedia(capture: Capture, choices: MediaChoices): void;
  onLink(view: LinkView): void;
  onOver(exit: "end" | "fail" | "expire"): void;
}

/** All that this app holds for one consultation: microphone, camera, seat and connection. `release` frees it all. */
export class Engagement {
  readonly link: Link;
  private readonly room: Room;
  private media: LocalMedia | null = null;
  private parking: OfferParking | null = null;
  private cancelExpiry: (() => void) | null = null;
  private released = false;

  constructor(
    readonly id: string,
    private choices: MediaChoices,
    /** The user chose Rejoin, which takes the call from any other device. */
    private readonly takeOver: boolean,
    private readonly dependencies: CallDependencies,
    private readonly events: EngagementEvents,
  ) {
    this.room = new Room(dependencies.socket, dependencies.newLocalId(), takeOver);
    const { onLink: onView, onOver } = events;
    this.link = new Link({
      ...dependencies,
      room: this.room,
      onView,
      onOver,
      onEarlySignal: () => this.parking?.update(),
    });
  }

  async openMedia(): Promise<void> {
    const asked = this.choices;
    const media = await this.dependencies.openMedia(asked, () => this.mediaChanged());
    if (this.released) return media.release();
    this.media = media;
    // The controls work while the devices are still opening.
    media.setMuted(this.choices.muted);
    if (asked.cameraOn && !this.choices.cameraOn) await media.setCameraOn(false);
    const hasCamera = media.capture.stream.getVideoTracks().length > 0;
    this.choose({ cameraOn: this.choices.cameraOn && hasCamera });
  }

  setMuted(muted: boolean): void {
    this.media?.setMuted(muted);
    this.choose({ muted });
  }

  async setCameraOn(cameraOn: boolean): Promise<void> {
    this.choose({ cameraOn });
    try {
      await this.media?.setCameraOn(cameraOn);
    } catch (error) {
      this.choose({ cameraOn: false });
      throw error;
    }
  }

  async flipCamera(): Promise<void> {
    await this.media?.flip();
  }

  /** Does what the consultation's status calls for; calling it again does nothing more. */
  follow(consultation: Consultation, grant: RoomGrant | null): void {
    // Nobody is displaced for a device whose microphone may yet be refused.
    if (this.takeOver && !this.media) return;
    if (consultation.status === "requested") {
      this.parking ??= parkOffer(this.id, this.link.negotiation, this.dependencies.api);
      this.cancelExpiry ??= this.expireUnheard(consultation);
      return;
    }
    this.cancelExpiry?.();
    this.parking?.stop();
    this.link.started = consultation.status === "active";
    if (grant?.consultationId === this.id) {
      this.link.negotiation.setIce(grant.ice);
      if (!this.room.isEntered) this.room.enter(grant.token);
      this.link.start();
    }
  }

  takeFrame(frame: ServerFrame): void {
    if ("consultationId" in frame && frame.consultationId !== this.id) return;
    if (frame.type === "room:token") this.link.negotiation.setIce(frame.ice);
    this.link.takeFrame(frame);
  }

  /** A new socket may mean a new address, which outdates a waiting offer as well. */
  socketOpened(): void {
    this.room.rejoin();
    this.link.reconnected();
    this.parking?.renew();
  }

  release(sayBye: boolean): void {
    this.released = true;
    this.cancelExpiry?.();
    this.parking?.stop();
    this.media?.release();
    this.media = null;
    this.link.close(sayBye);
    this.room.leave();
  }

  /** An owner who is offline when the request expires is never told, and must not wait with the microphone open. */
  private expireUnheard({ requestedAt }: Consultation): () => void {
    const { clock, socket } = this.dependencies;
    const leftMs = Date.parse(requestedAt) + REQUEST_EXPIRY_MS - (clock.now() + socket.clockOffsetMs);
    return clock.after(leftMs + SERVERS_WORD_MS, () => this.events.onOver("expire"));
  }

  private choose(change: Partial<MediaChoices>): void {
    this.choices = { ...this.choices, ...change };
    this.mediaChanged();
  }

  private mediaChanged(): void {
    if (!this.media) return;
    this.link.setOwnMedia(this.media.capture, this.choices.muted);
    this.events.onMedia(this.media.capture, this.choices);
  }
}
