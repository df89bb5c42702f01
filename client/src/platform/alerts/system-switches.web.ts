import type { SystemSwitch } from "./types";

export const SYSTEM_SWITCHES: SystemSwitch[] = [];
