export { AccountFormScreen as default } from "@/features/accounts/screens/account-form-screen";
