export { DealFormScreen as default } from "@/features/deals/screens/deal-form-screen";
