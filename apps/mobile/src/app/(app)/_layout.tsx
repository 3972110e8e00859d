export { SignedInLayout as default } from "@/features/shell/screens/signed-in-layout";

// A screen opened by a link has the tabs behind it to go back to.
export const unstable_settings = { anchor: "(tabs)" };
