import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { loadConfig } from "../config";
import { OperatorError } from "../operator-error";
import { MANIFEST_FILE } from "../paths";
import { serve } from "../serve";
import type { Environment } from "../settings";
import { auditCommand } from "./audit";
import { backupCommand } from "./backup";
import { checkCommand } from "./check";
import { type Command, OPTIONS, type Options, UsageError } from "./command";
import { restoreCommand } from "./restore";
import { USER_COMMANDS } from "./users";
import { VET_COMMANDS } from "./vets";

const COMMANDS: Command[] = [
  { name: "serve", run: ({ env }) => serve(loadConfig(env)) },
  checkCommand,
  backupCommand,
  restoreCommand,
  ...VET_COMMANDS,
  ...USER_COMMANDS,
  auditCommand,
];

const USAGE = [
  "Usage:",
  ...COMMANDS.map(({ name, operands = [], options = {} }) =>
    ["  senior-pet-care", name, ...operands, ...Object.values(options)].join(" "),
  ),
  "  senior-pet-care --version",
  "",
  "With no command it serves. Settings come from the environment, and from .env in the current folder.",
].join("\n");

function readArguments(args: string[]): { values: Options; positionals: string[] } {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(`${(error as Error).message.split(". ")[0]}.`);
  }
}

function dispatch(args: string[], env: Environment): string | Promise<string | void> {
  const { values: options, positionals } = readArguments(args);
  if (options.help) return USAGE;
  if (options.version) return (JSON.parse(readFileSync(MANIFEST_FILE, "utf8")) as { version: string }).version;

  const words = positionals.length > 0 ? positionals : ["serve"];
  const command = COMMANDS.find(({ name }) => name.split(" ").every((word, index) => word === words[index]));
  if (!command) throw new UsageError(`There is no command "${words.slice(0, 2).join(" ")}".`);

  const operands = words.slice(command.name.split(" ").length);
  const expected = command.operands ?? [];
  const lacking = expected.slice(operands.length).find((operand) => !operand.startsWith("["));
  const foreign = Object.keys(options).find((name) => !(name in (command.options ?? {})));
  if (lacking) throw new UsageError(`"${command.name}" needs ${lacking}.`);
  if (foreign) throw new UsageError(`"${command.name}" has no option --${foreign}.`);
  if (operands.length > expected.length) {
    throw new UsageError(
      `"${operands[expected.length]}" is a word too many. Put quotes around a value that has spaces.`,
    );
  }
  return command.run({ operands, options, env });
}

export async function runCommand(args: string[], env: Environment): Promise<void> {
  try {
    const output = await dispatch(args, env);
    if (output) console.log(output);
  } catch (error) {
    throw error instanceof UsageError ? new OperatorError(`${error.message}\n\n${USAGE}`) : error;
  }
}
