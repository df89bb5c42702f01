import type { CookieSerializeOptions } from "@fastify/cookie";
import cookie from "@fastify/cookie";
import {
  accountStatusBody,
  accountStatusSchema,
  refreshBody,
  requestCodeBody,
  SECOND_MS,
  signInSchema,
  verifyBody,
  type SignIn,
} from "@senior-pet-care/core";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { redeemCode, requestCode } from "../account/codes";
import { wasErased } from "../account/erasures";
import { REFRESH_LIFETIME_MS, refreshSignIn, signIn, signOut } from "../account/sign-ins";
import type { Context } from "../context";
import type { App } from "./app-type";
import { NO_CONTENT } from "./openapi";
import { clientOf } from "./protection";

const REFRESH_COOKIE = "refresh_token";

export async function registerAuthRoutes(app: App, context: Context): Promise<void> {
  await app.register(cookie);
  const config = { access: "public" } as const;
  const cookieOptions: CookieSerializeOptions = {
    path: "/auth",
    httpOnly: true,
    sameSite: "strict",
    secure: !context.config.local,
  };

  function moveTokenToCookie(reply: FastifyReply, { refreshToken, ...rest }: Required<SignIn>): SignIn {
    reply.setCookie(REFRESH_COOKIE, refreshToken, { ...cookieOptions, maxAge: REFRESH_LIFETIME_MS / SECOND_MS });
    return rest;
  }

  app.post(
    "/auth/request-code",
    { config, schema: { summary: "Mail a sign-in code", body: requestCodeBody, response: { 200: z.object({}) } } },
    async (request) => {
      await requestCode(context, request.body.email, clientOf(request));
      return {};
    },
  );

  app.post(
    "/auth/verify",
    { config, schema: { summary: "Trade a code for tokens", body: verifyBody, response: { 200: signInSchema } } },
    async (request, reply) => {
      const { email, refreshCookie } = request.body;
      await redeemCode(context, request.body, clientOf(request));
      const tokens = await signIn(context, email);
      return refreshCookie ? moveTokenToCookie(reply, tokens) : tokens;
    },
  );

  app.post(
    "/auth/refresh",
    { config, schema: { summary: "Rotate a refresh token", body: refreshBody, response: { 200: signInSchema } } },
    async ({ body, cookies }, reply) => {
      const tokens = await refreshSignIn(context, body.refreshToken ?? cookies[REFRESH_COOKIE] ?? "");
      return body.refreshToken ? tokens : moveTokenToCookie(reply, tokens);
    },
  );

  app.post(
    "/auth/sign-out",
    { config, schema: { summary: "End this device's sign-in", body: refreshBody, response: NO_CONTENT } },
    async ({ body, cookies }, reply) => {
      await signOut(context, body.refreshToken ?? cookies[REFRESH_COOKIE] ?? "");
      return reply.clearCookie(REFRESH_COOKIE, cookieOptions).status(204).send();
    },
  );

  // It takes no token, because the device that needs the answer has none that works.
  app.post(
    "/auth/account-status",
    {
      config,
      schema: {
        summary: "Learn whether an account was deleted",
        body: accountStatusBody,
        response: { 200: accountStatusSchema },
      },
    },
    async ({ body }) => ({ deleted: await wasErased(context, body.userId) }),
  );
}
