import { LeadDetail } from "@/features/leads/components/lead-detail";
import { detailRoute } from "@/shared/components/records/detail-route";

export default detailRoute(LeadDetail);
