export * from "./series";
export * from "./warnings";
export * from "./wording";
