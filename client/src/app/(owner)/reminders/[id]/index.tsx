export { MedicineScreen as default } from "@/screens/medicine/medicine-screen";
