import { parseArgs } from "node:util";
import { emailField } from "@senior-pet-care/core";
import Fastify from "fastify";
import type { z } from "zod";
import { addVet, listVets, newVetSchema, withdrawVet } from "./account/vets";
import { loadConfig, loadDatabaseConfig } from "./config";
import type { Context } from "./context";
import { openBus } from "./db/bus";
import { openDatabase } from "./db/open";
import { OperatorError } from "./operator-error";
import { serve } from "./serve";
import type { Environment } from "./settings";

const USAGE = `Usage:
  senior-pet-care [serve]
  senior-pet-care vets add <e-mail> --name <display name> --licence <number> --region <region>
  senior-pet-care vets list
  senior-pet-care vets withdraw <e-mail>

Settings come from the environment, and from .env in the current folder.`;

const OPTIONS = {
  name: { type: "string" },
  licence: { type: "string" },
  region: { type: "string" },
  help: { type: "boolean", short: "h" },
} as const;

type Arguments = ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>>;

function readArguments(args: string[]): Arguments {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message.split(". ")[0]}.\n\n${USAGE}`);
  }
}

function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new OperatorError(`${result.error.issues.map((issue) => `${issue.message}.`).join("\n")}\n\n${USAGE}`);
}

async function withDatabase<Result>(
  env: Environment,
  work: (context: Pick<Context, "db" | "bus" | "now">) => Promise<Result>,
): Promise<Result> {
  const { log } = Fastify();
  const driver = await openDatabase(loadDatabaseConfig(env), log);
  try {
    return await work({ db: driver.db, bus: await openBus(driver, log), now: Date.now });
  } finally {
    await driver.close();
  }
}

export async function runCommand(args: string[], env: Environment): Promise<void> {
  const { values, positionals } = readArguments(args);
  const command = positionals.slice(0, 2).join(" ") || "serve";
  const [address, ...extra] = positionals.slice(2);
  if (values.help) return console.log(USAGE);
  if (extra.length > 0) throw new OperatorError(`Put quotes around a value that has spaces.\n\n${USAGE}`);

  switch (command) {
    case "serve":
      return serve(loadConfig(env));
    case "vets add": {
      const { name = "", licence = "", region = "" } = values;
      const vet = checked(newVetSchema, {
        email: address,
        displayName: name,
        licenceNumber: licence,
        licenceRegion: region,
      });
      await withDatabase(env, (context) => addVet(context, vet));
      return console.log(`${vet.displayName} can sign in as ${vet.email}.`);
    }
    case "vets list": {
      const vets = await withDatabase(env, listVets);
      return vets.length > 0 ? console.table(vets) : console.log("There are no vets yet.");
    }
    case "vets withdraw": {
      const email = checked(emailField, address);
      await withDatabase(env, (context) => withdrawVet(context, email));
      return console.log(`${email} is withdrawn, and can no longer take consultations.`);
    }
    default:
      throw new OperatorError(`There is no command "${command}".\n\n${USAGE}`);
  }
}
