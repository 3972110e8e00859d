export { LeadScreen as default } from "@/features/leads/screens/lead-screen";
