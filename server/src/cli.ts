#!/usr/bin/env node
import { existsSync } from "node:fs";
import { runCommand } from "./commands";
import { OperatorError } from "./operator-error";

if (existsSync(".env")) process.loadEnvFile();

try {
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
