export { ContactsScreen as default } from "@/features/contacts/screens/contacts-screen";
