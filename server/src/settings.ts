import { z } from "zod";
import { OperatorError } from "./operator-error";

export type Environment = Record<string, string | undefined>;

const PORT_MESSAGE = "must be a port number, from 0 to 65535";
const RATE_MESSAGE = "must be a whole number above zero";

function list<Item extends z.ZodType<string, string>>(item: Item): z.ZodType<string[] | undefined> {
  return z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(z.string().pipe(item)))
    .optional();
}

const secret = z
  .string()
  .refine(
    (text) => text.length >= 32 && new Set(text).size >= 8,
    "must be at least 32 random characters; `openssl rand -hex 32` makes one",
  )
  .optional();

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or ranges, like 10.0.0.0/8")
  .refine((range) => !range.endsWith("/0"), "must not trust every address");

const port = z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0, PORT_MESSAGE).max(65535, PORT_MESSAGE);

const settingsSchema = z.object({
  NODE_ENV: z.enum(["production", "development", "test"], "must be production, development or test").optional(),
  HOST: z.string().optional(),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  TOKEN_SECRET: secret,
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: list(proxyAddress),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: "must start with smtp:// or smtps://" })
    .refine((url) => !/%(?![0-9a-f]{2})/i.test(url), "must write a % in its password as %25")
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.*\S@\S.*$/, "must hold an e-mail address")
    .optional(),
  TURN_URLS: list(
    z.string().regex(/^(turns?|stun):[^\s/]+$/, "must list addresses like turn:relay.example.com:3478"),
  ).refine((urls) => urls?.some((url) => url.startsWith("turn")) ?? true, "must include a turn: or turns: address"),
  TURN_SECRET: secret,
  TURN_RELAY_ONLY: z.stringbool({ truthy: ["true"], falsy: ["false"], error: "must be true or false" }).optional(),
  PRIVACY_URL: z.url({ protocol: /^https$/, error: "must start with https://" }).optional(),
  REQUESTS_PER_MINUTE: z.coerce.number(RATE_MESSAGE).int(RATE_MESSAGE).min(1, RATE_MESSAGE).default(6000),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"], "must be debug, info, warn, error or silent")
    .optional(),
  WEB_DIR: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** An empty variable counts as unset. Refuses with `knownProblems` and every bad value together, never quoting a value. */
export function readSettings(env: Environment, knownProblems: string[]): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success && knownProblems.length === 0) return result.data;
  const badValues = result.error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? [];
  throw new OperatorError(["Cannot start:", ...new Set([...knownProblems, ...badValues])].join("\n  "));
}
