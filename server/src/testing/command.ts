import { vi } from "vitest";
import { runCommand } from "../commands/run-command";
import type { Environment } from "../settings";

/** Runs one of the operator's commands in this process, and gives what it printed, with any refusal last. */
export async function command(env: Environment, ...args: string[]): Promise<{ ok: boolean; output: string }> {
  const lines: string[] = [];
  const spy = vi.spyOn(console, "log").mockImplementation((line) => void lines.push(line));
  const ok = await runCommand(args, env).then(
    () => true,
    (error: Error) => !lines.push(error.message),
  );
  spy.mockRestore();
  return { ok, output: lines.join("\n") };
}
