export * from "./age";
export * from "./medications";
export * from "./weight";
