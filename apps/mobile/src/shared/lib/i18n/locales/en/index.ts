export * from "./common";
export * from "./follow-ups";
export * from "./leads";
export * from "./shell";
export * from "./sync";
