export { StartupGate } from "./startup-gate";
