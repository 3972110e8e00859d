export { EventNotesScreen as default } from "@/features/events/screens/event-notes-screen";
