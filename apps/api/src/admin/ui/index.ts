export * from "./buttons";
export * from "./content";
export * from "./form";
export * from "./icon";
export * from "./page";
export * from "./table";
export * from "./wording";
