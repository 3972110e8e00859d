export { ReportsScreen as default } from "@/features/reports/screens/reports-screen";
