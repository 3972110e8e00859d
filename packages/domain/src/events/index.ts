export * from "./change-lines";
export * from "./checklist";
export * from "./event-change";
export * from "./event-day";
export * from "./notes";
