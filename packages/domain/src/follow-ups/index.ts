export * from "./follow-up";
export * from "./parent";
export * from "./summary";
