export { DiaryScreen as default } from "@/features/diary/screens/diary-screen";
