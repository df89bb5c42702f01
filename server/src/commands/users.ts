import { writeFile } from "node:fs/promises";
import { setBlocked } from "../account/blocking";
import { signOutEverywhere } from "../account/sign-ins";
import { audit } from "../audit/trail";
import { involves } from "../calls/consultations";
import { moveAndAnnounce } from "../calls/moves";
import type { Context } from "../context";
import type { Driver } from "../db/driver";
import { eraseAccount } from "../erasure/erase-account";
import { OperatorError } from "../operator-error";
import type { Command, Invocation } from "./command";
import { type Account, findAccount, withContext } from "./database";
import { exportAccount } from "./export";
import { writeNewFile } from "./new-file";

type Action = (context: Context, account: Account, more: Invocation & { driver: Driver }) => Promise<string>;

/** Runs an action on the account whose address is the first operand. */
function onAccount(action: Action): Command["run"] {
  return (invocation) =>
    withContext(invocation.env, async (context, driver) =>
      action(context, await findAccount(context, invocation.operands[0]), { ...invocation, driver }),
    );
}

export const USER_COMMANDS: Command[] = [
  {
    name: "users block",
    operands: ["<e-mail>"],
    run: onAccount(async (context, account) => {
      await setBlocked(context, account.id, true);
      // Media needs no server, so a call would outlast the sign-in.
      for (const transition of ["cancel", "end"] as const)
        await moveAndAnnounce(context, transition, involves(account));
      await audit(context, "blocked", account.id);
      return `${account.email} is signed out everywhere, and cannot sign in. Their data is kept.`;
    }),
  },
  {
    name: "users unblock",
    operands: ["<e-mail>"],
    run: onAccount(async (context, { id, email }) => {
      await setBlocked(context, id, false);
      await audit(context, "unblocked", id);
      return `${email} can sign in.`;
    }),
  },
  {
    name: "users sign-out",
    operands: ["<e-mail>"],
    run: onAccount(async (context, { id, email }) => {
      await signOutEverywhere(context, id);
      await audit(context, "signed-out", id);
      return `${email} is signed out everywhere, and can sign in again.`;
    }),
  },
  {
    name: "users export",
    operands: ["<e-mail>", "<file>"],
    run: onAccount(async (context, account, { operands: [, file = ""], driver }) => {
      await writeNewFile(file, async (draft) => {
        await driver.inScriptTransaction((run) => writeFile(draft, exportAccount(run, account)));
        await audit(context, "exported", account.id);
      });
      return `Wrote the data of ${account.email} to ${file}.`;
    }),
  },
  {
    name: "users erase",
    operands: ["<e-mail>"],
    options: { yes: "--yes" },
    run: onAccount(async (context, { id, email, role, createdAt }, { options }) => {
      if (!options.yes) {
        throw new OperatorError(
          `This would erase the ${role} ${email}, who joined on ${createdAt.slice(0, 10)}, here and on their devices.\n` +
            "No backup can bring them back. To go ahead, add --yes.",
        );
      }
      await audit(context, "erased", id);
      await eraseAccount(context, id);
      return `${email} is erased.`;
    }),
  },
];
