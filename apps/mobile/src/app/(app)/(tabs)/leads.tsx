export { LeadsScreen as default } from "@/features/leads/screens/leads-screen";
