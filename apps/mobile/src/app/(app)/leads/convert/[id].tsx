export { ConvertLeadScreen as default } from "@/features/deals/screens/convert-lead-screen";
