import {
  acceptBody,
  consultationSchema,
  consultationsQuery,
  consultNoteBody,
  consultRequestBody,
  exitBody,
  EXITS,
  handBackBody,
  idField,
  petBriefSchema,
} from "@senior-pet-care/core";
import { z } from "zod";
import { getConsultation, listConsultations } from "../calls/consultations";
import { referToClinic, writeNote } from "../calls/notes";
import { passOn } from "../calls/queue";
import { acceptConsultation, exitConsultation, handBack, requestConsultation } from "../calls/requests";
import { readBrief } from "../calls/vet-access";
import type { Context } from "../context";
import { accessTo } from "../records/access";
import { readPet } from "../records/reads";
import { notFound } from "../records/refusals";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";
import { clientOf } from "./protection";

const params = z.object({ id: idField });
const response = { 200: consultationSchema };
const OWNER = { config: { access: "owner" } } as const;
const VET = { config: { access: "verified-vet" } } as const;

const EXIT_SUMMARIES = {
  cancel: "Cancel a waiting request",
  end: "Hang up",
  drop: "End a call whose connection is lost",
  fail: "Report that the call could not go on",
};

export function registerConsultationRoutes(app: App, context: Context): void {
  const { db } = context;

  app.post(
    "/consultations",
    { ...OWNER, schema: { summary: "Ask for a vet", body: consultRequestBody, response } },
    (request) => requestConsultation(context, request.user, request.body, clientOf(request)),
  );

  app.get(
    "/consultations",
    {
      config: { access: "side" },
      schema: {
        summary: "List your consultations, newest first",
        querystring: consultationsQuery,
        response: { 200: z.array(consultationSchema) },
      },
    },
    async ({ user, query }) => {
      const found = await listConsultations(db, user, query);
      if (query.petId && found.length === 0) {
        const pet = await readPet(db, query.petId);
        if (!pet) throw notFound();
        await accessTo(context, user, pet.ownerId);
      }
      return found;
    },
  );

  app.get(
    "/consultations/:id",
    { schema: { summary: "Read a consultation", params, response } },
    ({ user, params }) => {
      // A withdrawn vet has no consultations, which also tells their app that its call is over.
      if (user.role === "vet" && !user.verified) throw notFound();
      return getConsultation(db, user, params.id);
    },
  );

  app.post(
    "/consultations/:id/pass",
    { ...VET, schema: { summary: "Hide a waiting request from yourself", params, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await passOn(context, user, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    "/consultations/:id/accept",
    { ...VET, schema: { summary: "Take a request; one vet wins", params, body: acceptBody, response } },
    ({ user, params, body }) => acceptConsultation(context, user, params.id, body?.standbyId),
  );

  for (const exit of EXITS) {
    app.post(
      `/consultations/:id/${exit}`,
      { ...(exit === "cancel" && OWNER), schema: { summary: EXIT_SUMMARIES[exit], params, body: exitBody, response } },
      ({ user, params, body }) => exitConsultation(context, user, params.id, exit, body?.at),
    );
  }

  app.post(
    "/consultations/:id/hand-back",
    {
      ...VET,
      schema: { summary: "End the call so that another vet can take it", params, body: handBackBody, response },
    },
    ({ user, params, body }) => handBack(context, user, params.id, body.reason),
  );

  app.post(
    "/consultations/:id/refer",
    { ...VET, schema: { summary: "Tell the owner to go to a clinic now", params, response } },
    ({ user, params }) => referToClinic(context, user, params.id),
  );

  app.post(
    "/consultations/:id/note",
    {
      ...VET,
      schema: {
        summary: "Write or correct the note, during the call or after it",
        params,
        body: consultNoteBody,
        response,
      },
    },
    ({ user, params, body }) => writeNote(context, user, params.id, body),
  );

  app.get(
    "/consultations/:id/brief",
    {
      ...VET,
      schema: {
        summary: "Read the pet, its medications and its last 14 days, during the call",
        params,
        response: { 200: petBriefSchema },
      },
    },
    ({ user, params }) => readBrief(context, user.id, params.id),
  );
}
