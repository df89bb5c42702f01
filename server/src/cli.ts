#!/usr/bin/env node
import { existsSync } from "node:fs";
import { runCommand } from "./commands/run-command";
import { isDatabaseUnavailable, reasonOf } from "./db/errors";
import { OperatorError } from "./operator-error";

if (existsSync(".env")) process.loadEnvFile();

try {
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  if (error instanceof OperatorError) console.error(error.message);
  else if (isDatabaseUnavailable(error)) console.error(`The database failed: ${reasonOf(error)}`);
  else throw error;
  process.exitCode = 1;
}
