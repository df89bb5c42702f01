export { CallScreen as default } from "@/screens/calls/call/call-screen";
