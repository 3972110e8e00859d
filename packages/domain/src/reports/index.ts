export * from "./figures";
export * from "./filters";
export * from "./period";
export * from "./report";
export * from "./targets";
