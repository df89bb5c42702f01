export * from "./age";
export * from "./identity";
export * from "./medications";
export * from "./numbers";
export * from "./stamp";
export * from "./validation";
export * from "./weight";
