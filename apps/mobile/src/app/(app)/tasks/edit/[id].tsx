export { TaskFormScreen as default } from "@/features/tasks/screens/task-form-screen";
