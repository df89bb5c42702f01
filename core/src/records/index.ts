export * from "./age";
export * from "./doubts";
export * from "./entries";
export * from "./medications";
export * from "./weight";
