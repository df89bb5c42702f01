import { Refusal } from "@senior-pet-care/core";
import type { FastifyRequest } from "fastify";
import type { SignedInUser } from "../account/authenticate";
import type { Context } from "../context";
import type { App } from "./app-type";
import { createRequestTurns } from "./request-turns";

/** A `side` is someone who may take part in a consultation: an owner or a verified vet. */
export type Access = "public" | "user" | "side" | "owner" | "vet" | "verified-vet";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any signed-in user. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: SignedInUser;
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

export const onlyVets = (): Refusal => new Refusal("forbidden", "Only a vet can do this.");
export const unverified = (): Refusal =>
  new Refusal("unverified", "Your licence is not verified. Contact the service's operator.");

export function requireAccess(user: SignedInUser, access: Exclude<Access, "public">): void {
  if (access === "user") return;
  if (access === "side") return requireAccess(user, user.role === "vet" ? "verified-vet" : "owner");
  if (access === "owner" && user.role !== "owner") throw new Refusal("forbidden", "Only a pet owner can do this.");
  if (access !== "owner" && user.role !== "vet") throw onlyVets();
  if (access === "verified-vet" && !user.verified) throw unverified();
}

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function registerGuard(app: App, context: Context): void {
  app.decorateRequest("user");
  const takeTurn = createRequestTurns(app);
  app.addHook("preParsing", async (request, reply) => {
    const { access = "user" } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const token = bearerToken(request);
    if (!token) throw new Refusal("unauthenticated", "Please sign in.");
    request.user = (await context.authenticate(token)).user;
    requireAccess(request.user, access);
    await takeTurn(request, reply);
  });
}
