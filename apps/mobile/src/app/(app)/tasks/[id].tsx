import { TaskDetail } from "@/features/tasks/components/task-detail";
import { detailRoute } from "@/shared/components/records/detail-route";

export default detailRoute(TaskDetail);
