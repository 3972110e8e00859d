export { TargetsScreen as default } from "@/features/reports/screens/targets-screen";
