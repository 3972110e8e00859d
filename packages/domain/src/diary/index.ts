export * from "./booking";
export * from "./enquiry";
export * from "./space";
