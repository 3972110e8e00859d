import { AccountDetail } from "@/features/accounts/components/account-detail";
import { detailRoute } from "@/shared/components/records/detail-route";

export default detailRoute(AccountDetail);
