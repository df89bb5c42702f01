import { type Mailer, UnknownMailbox } from "../gateways/mail";
import type { Metrics } from "./metrics";

/** A mistyped address is not counted: it is no fault of the service. */
export function countingFailures(mailer: Mailer, { mailFailures }: Metrics): Mailer {
  return {
    ...mailer,
    send: (mail) =>
      mailer.send(mail).catch((error: unknown) => {
        if (!(error instanceof UnknownMailbox)) mailFailures.inc();
        throw error;
      }),
  };
}
