export { AttachmentScreen as default } from "@/features/attachments/screens/attachment-screen";
