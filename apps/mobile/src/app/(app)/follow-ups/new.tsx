export { FollowUpFormScreen as default } from "@/features/follow-ups/screens/follow-up-form-screen";
