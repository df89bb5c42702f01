import { Counter, Histogram, Registry } from "prom-client";
import { type Mailer, UnknownMailbox } from "../gateways/mail";

export interface Metrics {
  registry: Registry;
  queueWait: Histogram;
  timeToConnect: Histogram;
  outcomes: Counter<"outcome">;
  syncErrors: Counter<"scope" | "error">;
  mailFailures: Counter;
}

/** Each process counts only what it did itself, so a sum over processes is right. No label holds an id or any text. */
export function createMetrics(): Metrics {
  const registry = new Registry();
  const named = (name: string, help: string): { name: string; help: string; registers: Registry[] } => ({
    name: `senior_pet_care_${name}`,
    help,
    registers: [registry],
  });
  return {
    registry,
    queueWait: new Histogram({
      ...named("queue_wait_seconds", "From a request until a vet accepted it."),
      buckets: [1, 2, 5, 10, 20, 30, 60, 120, 180, 300],
    }),
    timeToConnect: new Histogram({
      ...named("time_to_connect_seconds", "From Accept until both sides had joined."),
      buckets: [0.1, 0.25, 0.5, 1, 2, 5, 10, 30, 60],
    }),
    outcomes: new Counter({
      ...named("consultations_total", "Finished consultations, by outcome."),
      labelNames: ["outcome"],
    }),
    syncErrors: new Counter({
      ...named("sync_errors_total", "Sync requests that failed, and changes that were refused, by error code."),
      labelNames: ["scope", "error"],
    }),
    mailFailures: new Counter(named("mail_failures_total", "Messages that the mail server did not take.")),
  };
}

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
