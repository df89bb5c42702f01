import { readAuditTrail } from "../audit/trail";
import type { Command } from "./command";
import { findAccount, withContext } from "./database";

export const auditCommand: Command = {
  name: "audit",
  operands: ["[e-mail]"],
  run: ({ operands: [address], env }) =>
    withContext(env, async (context) => {
      const account = address === undefined ? undefined : await findAccount(context, address);
      for await (const entry of readAuditTrail(context, account?.id)) console.log(JSON.stringify(entry));
    }),
};
