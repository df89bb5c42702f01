import { alertChoiceBody, householdSchema, idField, invitationSchema, inviteBody } from "@senior-pet-care/core";
import { z } from "zod";
import { endLapsedCare } from "../carers/ending";
import { listHouseholds, reportAlerts } from "../carers/households";
import { acceptInvitation, endInvitation, invite, listCarers, listInvitations } from "../carers/invitations";
import type { Context } from "../context";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";
import { clientOf } from "./protection";

const OWNER = { config: { access: "owner" } } as const;
const params = z.object({ id: idField });
const one = { 200: invitationSchema };
const several = { 200: z.array(invitationSchema) };

export function registerCarerRoutes(app: App, context: Context): void {
  // The sweep may be a second behind the end of a last day, and these routes, some registered elsewhere, go by it.
  app.addHook("preHandler", async ({ routeOptions }) => {
    if (/^\/(carers|consultations)/.test(routeOptions.url ?? "")) await endLapsedCare(context);
  });

  app.post(
    "/carers",
    {
      ...OWNER,
      schema: {
        summary: "Invite someone to care for your pets, or change their last day",
        body: inviteBody,
        response: one,
      },
    },
    (request) => invite(context, request.user.id, request.body, clientOf(request)),
  );

  app.get(
    "/carers",
    { ...OWNER, schema: { summary: "List your carers, and those you have invited", response: several } },
    ({ user }) => listCarers(context, user.id),
  );

  app.delete(
    "/carers/:id",
    {
      ...OWNER,
      schema: { summary: "Remove a carer; or, as the one invited, decline or leave", params, response: NO_CONTENT },
    },
    async ({ user, params }, reply) => {
      await endInvitation(context, user.id, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    "/invitations",
    { ...OWNER, schema: { summary: "List the invitations that wait for your answer", response: several } },
    ({ user }) => listInvitations(context, user.id),
  );

  app.post(
    "/invitations/:id/accept",
    { ...OWNER, schema: { summary: "Accept an invitation", params, response: one } },
    ({ user, params }) => acceptInvitation(context, user.id, params.id),
  );

  app.get(
    "/households",
    {
      schema: {
        summary: "List your household and those you care for, with their people",
        response: { 200: z.array(householdSchema) },
      },
    },
    ({ user }) => listHouseholds(context, user),
  );

  app.put(
    "/households/:id/alerts",
    {
      schema: {
        summary: "Say how this device alerts for the household of the owner with this id",
        params,
        body: alertChoiceBody,
        response: NO_CONTENT,
      },
    },
    async ({ user, params, body }, reply) => {
      await reportAlerts(context, user, params.id, body.alerts);
      return reply.status(204).send();
    },
  );
}
