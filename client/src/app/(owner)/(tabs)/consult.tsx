export { ConsultRequestScreen as default } from "@/screens/calls/request/consult-request-screen";
