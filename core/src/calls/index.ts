export * from "../schemas/consultations";
export * from "../schemas/frames";
export * from "../schemas/signals";
export * from "./deadlines";
export * from "./link-health";
export * from "./link-quality";
export * from "./reconnect-plan";
export * from "./transitions";
