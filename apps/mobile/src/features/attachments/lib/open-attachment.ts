import { router } from "expo-router";

export function openAttachment(id: string): void {
  router.navigate(`/tasks/attachment/${id}`);
}
