export { CarersScreen as default } from "@/screens/carers/carers-screen";
