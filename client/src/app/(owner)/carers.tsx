export { CarersScreen as default } from "@/screens/account/carers/carers-screen";
