export { CrashScreen as ErrorBoundary } from "@/features/shell/screens/crash-screen";
export { RootLayout as default } from "@/features/shell/screens/root-layout";
