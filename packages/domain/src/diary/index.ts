export * from "./availability";
export * from "./booking";
export * from "./enquiry";
export * from "./month";
export * from "./overlap";
export * from "./placing";
export * from "./space";
export * from "./who-is-told";
