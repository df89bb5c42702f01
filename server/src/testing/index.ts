export * from "./data-dir";
export * from "./http";
export * from "./test-server";
