export { CallScreen as default } from "@/screens/call/call-screen";
