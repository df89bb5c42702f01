export * from "./age";
export * from "./medications";
export * from "./numbers";
export * from "./weight";
