export * from "./doses";
export * from "./occurrences";
export * from "./rule";
export * from "./wording";
