export { MoreScreen as default } from "@/features/shell/screens/more-screen";
