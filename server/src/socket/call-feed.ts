import {
  type Consultation,
  type ConsultationEvent,
  type ConsultationStatus,
  isEarlierStatus,
  isLive,
  isOpen,
} from "@senior-pet-care/core";
import { inArray } from "drizzle-orm";
import { findConsultations } from "../calls/consultations";
import type { CallEvent } from "../calls/events";
import { openRooms, roomGrant } from "../calls/rooms";
import type { Context } from "../context";
import { consultations } from "../db/schema/consultations";
import type { Connection } from "./connection";
import type { Directory } from "./directory";

const EVENT_OF: Record<ConsultationStatus, ConsultationEvent> = {
  requested: "request:waiting",
  accepted: "request:accepted",
  active: "call:started",
  expired: "request:expired",
  cancelled: "call:ended",
  ended: "call:ended",
  failed: "call:ended",
};

/** Tells this process's sockets what happens to their consultations. */
export class CallFeed {
  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
  ) {}

  handle(event: CallEvent): void {
    switch (event.kind) {
      case "moved":
        for (const side of this.sidesOf(event.consultation)) this.notify(side, event.consultation, event.standbyId);
        return;
      case "noted":
        for (const reader of [...new Set(event.toUserIds)].flatMap((id) => this.directory.of(id)))
          reader.send({ type: "call:note", consultation: event.consultation });
        return;
      case "message":
        for (const side of this.sidesOf(event.sides)) side.send({ type: "call:message", message: event.message });
        return;
      case "frame":
        for (const side of this.directory.of(event.toUserId)) side.send(event.frame);
        return;
      case "seat-taken":
        for (const side of this.directory.of(event.userId)) this.unseatUnless(side, event.consultationId, event.seat);
    }
  }

  /** Each status is told once, and never after a later one. */
  notify(connection: Connection, consultation: Consultation, standbyId?: string): void {
    const { id, status } = consultation;
    const before = connection.lastNotified?.id === id ? connection.lastNotified.status : null;
    const isNews = before === null || isEarlierStatus(before, status);
    if (!isNews) return;
    if (isLive(status) && (before === null || before === "requested")) {
      const grant = roomGrant(this.context, consultation, connection.user);
      if (grant) connection.send({ ...grant, standbyId });
    }
    connection.send({ type: EVENT_OF[status], consultation });
    if (!isOpen(status) && connection.seat?.consultationId === id) connection.seat = null;
    // The end of an older consultation must not make this forget the open one.
    if (!isOpen(status) && before === null && this.directory.inConsultation.has(connection)) return;
    connection.lastNotified = { id, status, petId: consultation.petId };
    this.directory.inConsultation[isOpen(status) ? "add" : "delete"](connection);
  }

  /** Tells each vet who is in a call about one of these pets to read its record again. */
  recordsChanged(petIds: string[]): void {
    for (const connection of this.directory.inConsultation) {
      const call = connection.lastNotified;
      if (connection.user.role === "vet" && call?.petId && petIds.includes(call.petId)) {
        connection.send({ type: "call:record", consultationId: call.id });
      }
    }
  }

  /** Makes up for events that never came, as when the database restarted or a process died before announcing. */
  async catchUp(): Promise<void> {
    const seatsBefore = new Map([...this.directory.inConsultation].map((connection) => [connection, connection.seat]));
    const rooms = await openRooms(this.context);
    const openIds = new Set(rooms.map(({ id }) => id));
    const stale = new Set(
      [...seatsBefore.keys()].flatMap(({ lastNotified }) =>
        lastNotified && isOpen(lastNotified.status) && !openIds.has(lastNotified.id) ? lastNotified.id : [],
      ),
    );
    for (const room of rooms) {
      for (const side of this.sidesOf(room)) {
        if (side.lastNotified?.id !== room.id || side.lastNotified.status !== room.status) stale.add(room.id);
        // A seat taken while the query ran is newer than what it read.
        if (side.seat === seatsBefore.get(side)) this.unseatUnless(side, room.id, room[`${side.user.role}Seat`]);
      }
    }
    if (stale.size === 0) return;
    const missed = await findConsultations(this.context.db, inArray(consultations.id, [...stale]));
    for (const consultation of missed.reverse()) this.handle({ kind: "moved", consultation });
  }

  private sidesOf({ callerId, vetId }: Pick<Consultation, "callerId" | "vetId">): Connection[] {
    return [...this.directory.of(callerId), ...this.directory.of(vetId)];
  }

  private unseatUnless(connection: Connection, consultationId: string, holder: string | null): void {
    if (connection.seat?.consultationId !== consultationId || connection.seat.name === holder) return;
    connection.seat = null;
    connection.send({ type: "room:replaced", consultationId });
  }
}
