export { TasksScreen as default } from "@/features/tasks/screens/tasks-screen";
