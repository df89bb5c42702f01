export { MedicineScreen as default } from "@/screens/reminders/medicine/medicine-screen";
