export * from "./mark";
export * from "./tokens";
