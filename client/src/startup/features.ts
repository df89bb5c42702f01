import { startCallAttention } from "@/calls/attention/start-call-attention";
import { startCalls } from "@/calls/services";
import { eraseSharedFiles } from "@/platform/documents/shared-folder";
import { startReminders } from "@/reminders";
import { startSync } from "@/sync";
import type { Feature } from "./create-startup";

/** A report or an export that was shared must not outlast the sign-in. */
const startSharedFiles: Feature = () => eraseSharedFiles;

/** Started in this order once the user's store is open, and stopped in reverse. */
export const FEATURES: Feature[] = [startSharedFiles, startSync, startReminders, startCalls, startCallAttention];
