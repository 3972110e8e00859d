import { EventSheetScreen } from "@/features/events/screens/event-sheet-screen";
import { detailRoute } from "@/shared/components/records/detail-route";

export default detailRoute(EventSheetScreen);
