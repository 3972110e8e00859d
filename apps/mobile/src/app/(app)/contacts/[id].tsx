import { ContactDetail } from "@/features/contacts/components/contact-detail";
import { detailRoute } from "@/shared/components/records/detail-route";

export default detailRoute(ContactDetail);
