import { DealDetail } from "@/features/deals/components/deal-detail";
import { detailRoute } from "@/shared/components/records/detail-route";

export default detailRoute(DealDetail);
