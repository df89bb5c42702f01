import { randomUUID } from "node:crypto";
import { MINUTE_MS, Refusal, SECOND_MS } from "@senior-pet-care/core";
import { jwtVerify, SignJWT } from "jose";
import type { Context } from "../context";

export const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;

type Signer = Pick<Context, "secret" | "now">;

export interface AccessClaims {
  userId: string;
  expiresAtMs: number;
}

export interface RefreshClaims {
  userId: string;
  signInId: string;
}

export function signInAgain(): Refusal {
  return new Refusal("unauthenticated", "Please sign in again.");
}

async function verify<Claims>({ secret, now }: Signer, token: string, audience: string): Promise<Claims> {
  const options = { audience, algorithms: ["HS256"], currentDate: new Date(now()) };
  const { payload } = await jwtVerify<Claims>(token, secret, options).catch(() => Promise.reject(signInAgain()));
  return payload;
}

export function signAccessToken({ secret, now }: Signer, userId: string): Promise<string> {
  const exp = Math.floor((now() + ACCESS_LIFETIME_MS) / SECOND_MS);
  return new SignJWT({ aud: "access", sub: userId, exp }).setProtectedHeader({ alg: "HS256" }).sign(secret);
}

export async function readAccessToken(signer: Signer, token: string): Promise<AccessClaims> {
  const { sub, exp } = await verify<{ sub: string; exp: number }>(signer, token, "access");
  return { userId: sub, expiresAtMs: exp * SECOND_MS };
}

/** Its row decides whether it works. The signature lets a token whose row is gone still say whose it was. */
export function signRefreshToken({ secret }: Signer, { userId, signInId }: RefreshClaims): Promise<string> {
  return new SignJWT({ aud: "refresh", sub: userId, sid: signInId, jti: randomUUID() })
    .setProtectedHeader({ alg: "HS256" })
    .sign(secret);
}

export async function readRefreshToken(signer: Signer, token: string): Promise<RefreshClaims> {
  const { sub, sid } = await verify<{ sub: string; sid: string }>(signer, token, "refresh");
  return { userId: sub, signInId: sid };
}
