import { MINUTE_MS, Refusal, SECOND_MS } from "@senior-pet-care/core";
import { jwtVerify, SignJWT, type JWTPayload } from "jose";

export const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;

export interface Signer {
  secret: Uint8Array;
  now(): number;
}

export interface SignInClaims {
  userId: string;
  signInId: string;
}

export interface AccessClaims extends SignInClaims {
  expiresAtMs: number;
}

export function signInAgain(): Refusal {
  return new Refusal("unauthenticated", "Please sign in again.");
}

function sign({ secret }: Signer, { userId, signInId }: SignInClaims, rest: JWTPayload): Promise<string> {
  return new SignJWT({ ...rest, sub: userId, sid: signInId }).setProtectedHeader({ alg: "HS256" }).sign(secret);
}

async function verify<Claims>({ secret, now }: Signer, token: string, audience: string): Promise<Claims> {
  const options = { audience, algorithms: ["HS256"], requiredClaims: ["sid"], currentDate: new Date(now()) };
  const { payload } = await jwtVerify<Claims>(token, secret, options).catch(() => Promise.reject(signInAgain()));
  return payload;
}

export function signAccessToken(signer: Signer, claims: SignInClaims): Promise<string> {
  return sign(signer, claims, { aud: "access", exp: Math.floor((signer.now() + ACCESS_LIFETIME_MS) / SECOND_MS) });
}

export async function readAccessToken(signer: Signer, token: string): Promise<AccessClaims> {
  const { sub, sid, exp } = await verify<{ sub: string; sid: string; exp: number }>(signer, token, "access");
  return { userId: sub, signInId: sid, expiresAtMs: exp * SECOND_MS };
}

/** Its row decides whether it works. The signature lets a token whose row is gone still say whose it was. */
export function signRefreshToken(signer: Signer, claims: SignInClaims, tokenId: string): Promise<string> {
  return sign(signer, claims, { aud: "refresh", jti: tokenId });
}

export async function readRefreshToken(signer: Signer, token: string): Promise<SignInClaims> {
  const { sub, sid } = await verify<{ sub: string; sid: string }>(signer, token, "refresh");
  return { userId: sub, signInId: sid };
}
