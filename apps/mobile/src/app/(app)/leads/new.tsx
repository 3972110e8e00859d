export { LeadFormScreen as default } from "@/features/leads/screens/lead-form-screen";
