import type { z } from "zod";
import { OperatorError } from "../operator-error";
import type { Environment } from "../settings";

export const OPTIONS = {
  name: { type: "string" },
  licence: { type: "string" },
  region: { type: "string" },
  replace: { type: "boolean" },
  "without-log": { type: "boolean" },
  yes: { type: "boolean" },
  help: { type: "boolean", short: "h" },
  version: { type: "boolean", short: "v" },
} as const;

export type Options = {
  [Name in keyof typeof OPTIONS]?: (typeof OPTIONS)[Name]["type"] extends "string" ? string : boolean;
};

export interface Invocation {
  /** The words after the command's name. */
  operands: string[];
  options: Options;
  env: Environment;
}

export interface Command {
  name: string;
  /** As the usage shows them. One in square brackets may be left out. */
  operands?: string[];
  /** The options that it takes, each as the usage shows it. */
  options?: Partial<Record<keyof Options, string>>;
  /** Gives what to print. */
  run(invocation: Invocation): Promise<string | void>;
}

/** A mistake in the command line. It is printed with the usage. */
export class UsageError extends OperatorError {}

export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new UsageError(result.error.issues.map((issue) => `${issue.message}.`).join("\n"));
}
