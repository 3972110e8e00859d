export { DealsScreen as default } from "@/features/deals/screens/deals-screen";
