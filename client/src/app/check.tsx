export { PhoneCheckScreen as default } from "@/screens/account/phone-check/phone-check-screen";
