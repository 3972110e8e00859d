export { ContactFormScreen as default } from "@/features/contacts/screens/contact-form-screen";
