export { BookingFormScreen as default } from "@/features/diary/screens/booking-form-screen";
