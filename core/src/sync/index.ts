export * from "./check";
export * from "./edit";
export * from "./kinds";
export { editName, hasNews, mergeRecords } from "./merge";
export { isSameValue } from "./merge-rules";
export * from "./protocol";
export * from "./record";
export * from "./version-1";
