export * from "./comment";
export * from "./timeline";
