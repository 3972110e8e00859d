export { FollowUpsScreen as default } from "@/features/follow-ups/screens/follow-ups-screen";
