import { type Signal, signalSchema } from "@senior-pet-care/core";
import type { Log } from "./connection-log";

/** No server checks what comes on the data channel, and on a phone an uncaught error would close the app. */
export function readSignal(text: string, log: Log): Signal | null {
  try {
    return signalSchema.parse(JSON.parse(text));
  } catch {
    // The error may quote the text, which the log must not hold.
    log("an unreadable signal came on the data channel");
    return null;
  }
}
