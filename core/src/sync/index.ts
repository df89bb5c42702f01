export * from "./check";
export * from "./edit";
export { parseField } from "./fields";
export * from "./kinds";
export { editName, fieldsSetBy, hasNews, mergeRecords } from "./merge";
export { isSameValue } from "./merge-rules";
export * from "./protocol";
export * from "./record";
export * from "./version-1";
