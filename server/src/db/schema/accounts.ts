import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { enumCheck, keyOf, reference } from "./constraints";

const ROLES = ["owner", "vet"] as const;
const PLATFORMS = ["ios", "android", "web"] as const;

export const users = pgTable(
  "users",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    email: text("email").notNull().unique("users_email_key"),
    role: text("role", { enum: ROLES }).notNull(),
    displayName: text("display_name").notNull().default(""),
    createdAt: instant("created_at").notNull(),
    blocked: boolean("blocked").notNull().default(false),
  },
  (table) => [check("users_email_check", sql`${table.email} !~ '[A-Z ]'`), enumCheck(table.role, ROLES)],
);

export const vetProfiles = pgTable(
  "vet_profiles",
  {
    userId: uuid("user_id").primaryKey(),
    licenceNumber: text("licence_number").notNull(),
    licenceRegion: text("licence_region").notNull(),
    verified: boolean("verified").notNull().default(false),
    /** The vet's own switch. Being in a call does not change it. */
    available: boolean("available").notNull().default(false),
    lastSeenAt: instant("last_seen_at"),
  },
  (table) => [reference(table.userId, users.id).onDelete("cascade")],
);

/** One entry of a code on one device. Its access, refresh and push tokens work only while this row exists. */
export const signIns = pgTable(
  "sign_ins",
  { id: uuid("id").primaryKey(), userId: uuid("user_id").notNull() },
  (table) => [reference(table.userId, users.id).onDelete("cascade"), index("sign_ins_by_user").on(table.userId)],
);

export const deviceTokens = pgTable(
  "device_tokens",
  {
    userId: uuid("user_id").notNull(),
    signInId: uuid("sign_in_id").notNull(),
    pushToken: text("push_token").notNull(),
    platform: text("platform", { enum: PLATFORMS }).notNull(),
    updatedAt: instant("updated_at").notNull(),
  },
  (table) => [
    keyOf(table.userId, table.pushToken),
    reference(table.userId, users.id).onDelete("cascade"),
    reference(table.signInId, signIns.id).onDelete("cascade"),
    enumCheck(table.platform, PLATFORMS),
    index("device_tokens_by_token").on(table.pushToken),
    index("device_tokens_by_sign_in").on(table.signInId),
  ],
);

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    emailHash: text("email_hash").notNull(),
    codeHash: text("code_hash").notNull(),
    /** 0 once used. Null for a long code, which wrong tries do not use up. */
    triesLeft: integer("tries_left"),
    /** Of the request that used the code. */
    retryKeyHash: text("retry_key_hash"),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [keyOf(table.emailHash, table.codeHash)],
);

export const signInCounters = pgTable("sign_in_counters", {
  keyHash: text("key_hash").primaryKey(),
  count: integer("count").notNull(),
  expiresAt: instant("expires_at").notNull(),
});

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    tokenHash: text("token_hash").primaryKey(),
    signInId: uuid("sign_in_id").notNull(),
    userId: uuid("user_id").notNull(),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [
    reference(table.userId, users.id).onDelete("cascade"),
    reference(table.signInId, signIns.id).onDelete("cascade"),
    index("refresh_tokens_by_user").on(table.userId),
    index("refresh_tokens_by_sign_in").on(table.signInId),
  ],
);

/**
 * A hash of each deleted account's random id. It tells a deletion, after which devices clear themselves, from an
 * account that a restored backup merely lacks.
 */
export const erasedAccounts = pgTable("erased_accounts", { idHash: text("id_hash").primaryKey() });

export const secrets = pgTable("secrets", { name: text("name").primaryKey(), value: text("value").notNull() });
