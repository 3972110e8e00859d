export * from "./common";
export * from "./deals";
export * from "./follow-ups";
export * from "./leads";
export * from "./notifications";
export * from "./shell";
export * from "./sync";
export * from "./tasks";
