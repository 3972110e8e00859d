export { ChangePasswordScreen as default } from "@/features/auth/screens/change-password-screen";
