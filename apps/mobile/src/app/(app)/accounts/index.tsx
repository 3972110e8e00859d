export { AccountsScreen as default } from "@/features/accounts/screens/accounts-screen";
