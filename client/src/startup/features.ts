import { startCallAttention } from "@/calls/attention/start-call-attention";
import { startCalls } from "@/calls/services";
import { startReminders } from "@/reminders";
import { startSync } from "@/sync";
import type { Feature } from "./create-startup";

/** Started in this order once the user's store is open, and stopped in reverse. */
export const FEATURES: Feature[] = [startSync, startReminders, startCalls, startCallAttention];
